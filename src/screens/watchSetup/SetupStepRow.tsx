import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { RowContent } from '../../components/RowContent';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/colors';
import type { SetupStep, StepState } from './setupSteps';
import { WatchIllustration } from './WatchIllustration';

const STATE_LABELS: Record<StepState, string> = {
  done: 'done',
  current: 'do this now',
  upcoming: 'to do',
};

interface SetupStepRowProps {
  step: SetupStep;
  stepNumber: number;
  state: StepState;
  hasTimedOut: boolean;
}

function StepMarker({ stepNumber, state }: { stepNumber: number; state: StepState }): ReactNode {
  const colors = useColors();
  const backgroundColor = {
    done: colors.accentSurface,
    current: colors.accent,
    upcoming: colors.border,
  }[state];
  return (
    <View style={[styles.marker, { backgroundColor }]}>
      {state === 'done' ? (
        <Check color={colors.accent} size={20} strokeWidth={3.25} />
      ) : (
        <Text variant="bodyBold" color={state === 'current' ? 'onAccent' : 'textSecondary'}>
          {stepNumber}
        </Text>
      )}
    </View>
  );
}

/** A done step collapses, which keeps the current step in view on a small screen. */
export function SetupStepRow({
  step,
  stepNumber,
  state,
  hasTimedOut,
}: SetupStepRowProps): ReactNode {
  const { title, instruction, help, displayName } = step;
  const isDone = state === 'done';
  return (
    <>
      <View
        accessible
        role="group"
        aria-label={`Step ${stepNumber}, ${STATE_LABELS[state]}: ${title}. ${instruction}`}
      >
        <RowContent
          leading={
            <WatchIllustration
              displayName={displayName}
              height={isDone ? 40 : 88}
              isDimmed={state === 'upcoming'}
            />
          }
          title={title}
          subtitle={isDone ? undefined : instruction}
          trailing={<StepMarker stepNumber={stepNumber} state={state} />}
        />
      </View>
      {state === 'current' && hasTimedOut && help !== null && (
        <View style={styles.help}>
          <Notice tone="warning" icon={Lightbulb} message={help} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  help: { marginBottom: 16 },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 32,
    minHeight: 32,
    borderRadius: 16,
  },
});
