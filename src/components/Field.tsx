import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label, hint and error around an input. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="bodyStrong">{label}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

function FieldError({ message }: { message: string }): ReactNode {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <View>
        <CircleAlert color={colors.danger} size={20} />
      </View>
      <Text variant="secondaryBold" color="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
});
