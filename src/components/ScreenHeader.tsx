import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  subtitle?: ReactNode;
  /** Beside the title, or under it when both do not fit. */
  titleAction?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  subtitle,
  titleAction,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          {overline !== undefined && <Text color="textSecondary">{overline}</Text>}
          <Text variant="title" role="heading">
            {title}
          </Text>
        </View>
        {titleAction}
      </View>
      {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  titles: { flexShrink: 1 },
});
