import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useColors } from '../theme/colors';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

/** With `onPress`, the row is a button and `trailing` defaults to a chevron. */
export function ListRow({
  onPress,
  ...content
}: RowContentProps & { onPress?: () => void }): ReactNode {
  const colors = useColors();
  if (!onPress) return <RowContent {...content} />;
  return (
    <Touchable onPress={onPress}>
      <RowContent
        trailing={
          <ChevronRight color={colors.textSecondary} size={22} style={{ marginHorizontal: -5 }} />
        }
        {...content}
      />
    </Touchable>
  );
}
