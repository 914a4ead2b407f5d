import type { ReactNode } from 'react';
import { Text } from '../../components/Text';

export function StepIndicator({ stepNumber }: { stepNumber: 1 | 2 | 3 }): ReactNode {
  return (
    <Text variant="secondary" color="textSecondary">
      Step {stepNumber} of 3
    </Text>
  );
}
