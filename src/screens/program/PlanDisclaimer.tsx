import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { Hint } from '../../components/Hint';

export function PlanDisclaimer(): ReactNode {
  return (
    <Hint icon={Stethoscope}>
      No clinician has reviewed this plan. With a heart condition or heart-rate medication, ask your
      doctor first.
    </Hint>
  );
}
