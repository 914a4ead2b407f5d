import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useColors } from '../theme/colors';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ChoiceRowProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a `ListGroup` whose role is 'radiogroup'. */
export function ChoiceRow({ isSelected, onSelect, ...content }: ChoiceRowProps): ReactNode {
  const colors = useColors();
  const indicator = isSelected ? (
    <CircleCheck color={colors.surface} fill={colors.accent} size={32} />
  ) : (
    <Circle color={colors.outline} size={28} strokeWidth={1.5} style={{ margin: 2 }} />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <RowContent {...content} trailing={indicator} />
    </Touchable>
  );
}
