import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { PropsWithChildren, ReactNode } from 'react';
import { IconCard } from './IconCard';
import { Text } from './Text';

export function WellnessNote({ children }: PropsWithChildren): ReactNode {
  return (
    <IconCard icon={Stethoscope} title="Before you start">
      <Text color="textSecondary">
        This is a wellness tool, not a medical device. If you have a heart condition or take
        heart-rate medication, talk to your doctor first.
      </Text>
      {children}
    </IconCard>
  );
}
