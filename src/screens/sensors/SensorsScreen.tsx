import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSensorFlow } from '../../hooks/useSensorFlow';
import { useStrapDiscovery } from '../../hooks/useStrapDiscovery';
import { DiscoveryCard } from './DiscoveryCard';
import { DISCOVERY_MESSAGES } from './discoveryMessages';
import { ForgetSensorButton } from './ForgetSensorButton';
import { NearbyStraps } from './NearbyStraps';
import { PreferredSensor } from './PreferredSensor';
import { useDiscoveryButton } from './useDiscoveryButton';
import { WatchEntry } from './WatchEntry';

export function SensorsScreen(): ReactNode {
  const { hasSensor, isRiding, rideButton } = useSensorFlow();
  const { status, straps } = useStrapDiscovery();
  const discoveryButton = useDiscoveryButton(status);
  const primaryButton = hasSensor ? rideButton : discoveryButton;

  function renderChoices(): ReactNode {
    if (status === null) return null;
    if (status === 'scanning' || status === 'timedOut') {
      // The list comes last, so that a newly found strap moves no control.
      return (
        <>
          <WatchEntry />
          <NearbyStraps status={status} straps={straps} />
        </>
      );
    }
    const { icon, tone, title, message } = DISCOVERY_MESSAGES[status];
    return (
      <>
        {hasSensor ? (
          <Notice
            icon={icon}
            tone={tone}
            title={title}
            message={message}
            action={discoveryButton ?? undefined}
          />
        ) : (
          <DiscoveryCard status={status} />
        )}
        <WatchEntry />
      </>
    );
  }

  return (
    <Screen
      title="Sensors"
      subtitle={hasSensor ? undefined : 'Connect a strap or a watch to ride.'}
      navigationAction={!isRiding && <ForgetSensorButton />}
      footer={primaryButton && <Button {...primaryButton} />}
    >
      <PreferredSensor isRiding={isRiding} />
      {renderChoices()}
    </Screen>
  );
}
