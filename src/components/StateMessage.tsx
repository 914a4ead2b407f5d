import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type Tone } from '../theme/colors';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface StateMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** An empty, loading, permission or error state. It centers itself in the free space; `children` are the next step. */
export function StateMessage({
  icon: Icon,
  tone = 'accent',
  title,
  message,
  children,
}: StateMessageProps): ReactNode {
  const colors = useColors();
  const surfaceColor = colors[`${tone}Surface`];
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.outerCircle, { borderColor: surfaceColor }]}>
        <View style={[styles.innerCircle, { backgroundColor: surfaceColor }]}>
          <Icon color={colors[tone]} size={52} strokeWidth={1.75} />
        </View>
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 12 },
  outerCircle: { borderRadius: 70, borderWidth: 3, padding: 10, marginBottom: 10 },
  innerCircle: { borderRadius: 56, padding: 28 },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 14 },
});
