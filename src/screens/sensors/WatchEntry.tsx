import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSensorFlow } from '../../hooks/useSensorFlow';
import { useServices } from '../../hooks/useServices';

export function WatchEntry(): ReactNode {
  const hasWatchApp = useServices().watchSetup !== null;
  const { buildHref } = useSensorFlow();
  return (
    <ListGroup>
      <ListRow
        leading={<IconBadge icon={Watch} />}
        title="Watch"
        subtitle={hasWatchApp ? 'Apple Watch, Garmin and more' : 'Garmin, Polar, Pixel and more'}
        onPress={() =>
          router.navigate(buildHref(hasWatchApp ? '/watch-setup' : '/watch-broadcast'))
        }
      />
    </ListGroup>
  );
}
