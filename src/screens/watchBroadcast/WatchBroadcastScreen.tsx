import { router } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useSensorFlow } from '../../hooks/useSensorFlow';
import { useServices } from '../../hooks/useServices';
import { BrandRow } from './BrandRow';
import { BROADCAST_GUIDES, UNSUPPORTED_WATCHES } from './broadcastGuides';

const APPLE_WATCH = { name: 'Apple Watch', reason: 'It only works with an iPhone.' };

export function WatchBroadcastScreen(): ReactNode {
  const { strapDiscovery, watchSetup } = useServices();
  const { buildHref } = useSensorFlow();
  const { runAction: findWatch } = useAction(async () => {
    await strapDiscovery.requestAccess();
    router.dismissTo(buildHref('/sensors'));
  });
  const unsupportedWatches = watchSetup
    ? UNSUPPORTED_WATCHES
    : [...UNSUPPORTED_WATCHES, APPLE_WATCH];
  return (
    <Screen
      title={watchSetup ? 'Other watches' : 'Use your watch'}
      subtitle="Turn on heart-rate sharing on your watch. We’ll then find it over Bluetooth and list it with the straps."
      footer={<Button label="Find my watch" onPress={findWatch} />}
    >
      <ListGroup>
        {BROADCAST_GUIDES.map((guide) => (
          <BrandRow key={guide.brand} {...guide} />
        ))}
      </ListGroup>
      <Hint>Menus vary by model, and you may need to turn sharing on again before each ride.</Hint>
      <ListGroup title="Watches that can’t connect">
        {unsupportedWatches.map(({ name, reason }) => (
          <ListRow key={name} icon={CircleSlash} tone="warning" title={name} subtitle={reason} />
        ))}
      </ListGroup>
    </Screen>
  );
}
