import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { ButtonProps } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/useProfile';
import { SaveProgramButton } from './SaveProgramButton';

interface DailyGoalControlProps extends Pick<ButtonProps, 'variant' | 'size'> {
  suggestedMin: number;
}

/** The daily goal is the rider's own: only this button changes it to the plan's minutes. */
export function DailyGoalControl({
  suggestedMin,
  ...buttonProps
}: DailyGoalControlProps): ReactNode {
  const { dailyGoalMin } = useProfile();
  const confirmation = `Your daily goal matches the plan: ${suggestedMin} min`;
  if (dailyGoalMin === suggestedMin) {
    return (
      <Text variant="secondaryBold" color="accent" align="center">
        {confirmation}
      </Text>
    );
  }
  return (
    <>
      <Text variant="secondary" color="textSecondary" align="center">
        Plan: {suggestedMin} min a ride · Your goal: {dailyGoalMin} min
      </Text>
      <DoubleTapGuard style={styles.action}>
        <SaveProgramButton
          {...buttonProps}
          label={`Set goal to ${suggestedMin} min`}
          changes={{ dailyGoalMin: suggestedMin }}
          onSaved={() => AccessibilityInfo.announceForAccessibility(confirmation)}
        />
      </DoubleTapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  action: { gap: 8 },
});
