import Plus from 'lucide-react-native/icons/plus';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '../../components/Button';

interface OptionalFieldsProps extends PropsWithChildren {
  /** The label of the button that reveals the fields. */
  label: string;
  hasValue: boolean;
}

/** Once revealed, the fields stay, so that no value or error is ever hidden. */
export function OptionalFields({ label, hasValue, children }: OptionalFieldsProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(hasValue);
  if (isRevealed) return children;
  return <Button variant="text" icon={Plus} label={label} onPress={() => setIsRevealed(true)} />;
}
