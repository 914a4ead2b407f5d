import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { NearbyStrap } from '../../domain/nearbyStrap';
import { useScreenStore } from '../../hooks/useScreenStore';
import { useServices } from '../../hooks/useServices';
import { StrapRow } from './StrapRow';

export function StrapList({ straps }: { straps: NearbyStrap[] }): ReactNode {
  const { cancelPairing, pairSensor, store } = useServices().sensorConnection;
  const pairing = useScreenStore(store, (state) => state.pairing);
  return (
    <>
      <Text color="textSecondary">Tap yours to connect.</Text>
      <ListGroup>
        {straps.map(({ id, name, signalLevel }) => (
          <StrapRow
            key={id}
            name={name}
            signalLevel={signalLevel}
            pairingStatus={pairing?.sensor.id === id ? pairing.status : null}
            onPress={() => pairSensor({ id, name, kind: 'strap' })}
          />
        ))}
      </ListGroup>
      {pairing === null && (
        <Hint>Can’t see your strap? Moisten its pads and put it on to wake it up.</Hint>
      )}
      {pairing?.status === 'connecting' && (
        <Button label="Stop connecting" variant="text" onPress={cancelPairing} />
      )}
      {pairing?.status === 'failed' && (
        <Notice
          tone="warning"
          message={`We couldn’t connect to ${pairing.sensor.name}. Close other fitness apps that may be using it, then tap it again.`}
        />
      )}
    </>
  );
}
