import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type Tone } from '../theme/colors';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Moves under the title when both do not fit on one line. */
  value?: string;
  icon?: LucideIcon;
  /** Colors the icon. 'danger' also colors the title. */
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout shared by `ListRow`, `SwitchRow` and `ChoiceRow`. */
export function RowContent({
  title,
  subtitle,
  value,
  icon: Icon,
  tone = 'accent',
  leading,
  trailing,
}: RowContentProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {leading}
      {Icon && (
        <View>
          <Icon color={colors[tone]} size={24} />
        </View>
      )}
      <View style={styles.labels}>
        <View style={styles.firstLine}>
          <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {value !== undefined && <Text color="textSecondary">{value}</Text>}
        </View>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing !== undefined && <View>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 58, paddingVertical: 12 },
  labels: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
