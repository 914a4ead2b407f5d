import { Redirect, router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { navigateBack } from '../../components/NavigationBar';
import { NavigationButton } from '../../components/NavigationButton';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useSensorFlow } from '../../hooks/useSensorFlow';
import { useServices } from '../../hooks/useServices';
import { useWatchSetup, type WatchSetup } from '../../hooks/useWatchSetup';
import { LiveCheck } from './LiveCheck';
import { SetupStepRow } from './SetupStepRow';
import { getStepState, SETUP_STEPS } from './setupSteps';

function AppleWatchSetup({ watchSetup }: { watchSetup: WatchSetup }): ReactNode {
  const { stage, hasTimedOut, bpm } = useWatchSetup(watchSetup);
  const { rideButton, buildHref } = useSensorFlow();
  const [isLaunching, setIsLaunching] = useState(false);

  function launchWatchApp(): void {
    setIsLaunching(true);
    watchSetup.launchWatchApp();
  }

  function openOtherWatches(): void {
    router.navigate(buildHref('/watch-broadcast'));
  }

  function getPrimaryButton(): ButtonProps | null {
    switch (stage) {
      case 'notPaired':
        return { label: 'I have another watch', onPress: openOtherWatches };
      case 'notOpen':
      case 'waiting':
        return { label: 'Open the watch app', onPress: launchWatchApp };
      case 'receiving':
        return rideButton ?? { label: 'Done', onPress: navigateBack };
      default:
        return null;
    }
  }

  const primaryButton = getPrimaryButton();
  return (
    <Screen
      title="Apple Watch"
      navigationAction={<NavigationButton label="Other watches" onPress={openOtherWatches} />}
      footer={primaryButton && <Button {...primaryButton} />}
    >
      {stage === 'notPaired' ? (
        <StateMessage
          icon={Watch}
          tone="warning"
          title="No Apple Watch is paired"
          message="Pair it with this iPhone in the Watch app, then come back here."
        />
      ) : (
        <>
          {stage !== 'notInstalled' && <LiveCheck bpm={bpm} isLaunching={isLaunching} />}
          <ListGroup>
            {SETUP_STEPS.map((step, stepIndex) => (
              <SetupStepRow
                key={step.title}
                step={step}
                stepNumber={stepIndex + 1}
                state={getStepState(step, stage)}
                hasTimedOut={hasTimedOut}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}

export function WatchSetupScreen(): ReactNode {
  const { watchSetup } = useServices();
  if (!watchSetup) return <Redirect href="/watch-broadcast" />;
  return <AppleWatchSetup watchSetup={watchSetup} />;
}
