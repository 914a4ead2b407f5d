import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useColors } from '../theme/colors';
import { RowContent, type RowContentProps } from './RowContent';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron with a spinner. */
  isBusy?: boolean;
}

/** With `onPress`, the row is a button and `trailing` defaults to a chevron. */
export function ListRow({ onPress, isBusy = false, ...content }: ListRowProps): ReactNode {
  const colors = useColors();
  if (!onPress) return <RowContent {...content} />;

  const indicator = isBusy ? (
    <Spinner color={content.tone} />
  ) : (
    <ChevronRight color={colors.textSecondary} size={22} style={{ marginHorizontal: -5 }} />
  );
  return (
    <Touchable aria-busy={isBusy} onPress={() => onPress()}>
      <RowContent trailing={indicator} {...content} />
    </Touchable>
  );
}
