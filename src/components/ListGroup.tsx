import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
  role?: 'radiogroup';
}

/** A card of rows, with a divider between each direct child and the next. */
export function ListGroup({ title, footnote, role, children }: ListGroupProps): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text variant="bodyBold" color="textSecondary" role="heading" style={styles.inset}>
          {title}
        </Text>
      )}
      <Card role={role} aria-label={role && title} style={styles.card}>
        {rows.map((row, rowIndex) => (
          <View
            key={row.key}
            style={rowIndex > 0 && { borderTopWidth: 1, borderColor: colors.border }}
          >
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  inset: { paddingHorizontal: 6 },
  card: { paddingVertical: 2, gap: 0 },
});
