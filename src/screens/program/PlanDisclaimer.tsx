import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';

export function PlanDisclaimer(): ReactNode {
  return (
    <>
      <Hint icon={Stethoscope}>
        This is a suggested plan, and no clinician has reviewed it. If you have a heart condition or
        take heart-rate medication, talk to your doctor first.
      </Hint>
      <Button
        label="Read the health note"
        variant="text"
        onPress={() => router.navigate('/health-note')}
      />
    </>
  );
}
