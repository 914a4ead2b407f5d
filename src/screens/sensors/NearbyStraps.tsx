import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import type { NearbyStrap } from '../../domain/nearbyStrap';
import { useSensorConnection } from '../../hooks/useSensorConnection';
import type { DiscoveryStatus } from '../../hooks/useStrapDiscovery';
import { DiscoveryCard } from './DiscoveryCard';
import { StrapList } from './StrapList';

interface NearbyStrapsProps {
  status: DiscoveryStatus;
  straps: NearbyStrap[];
}

function ScanResults({ status, straps }: NearbyStrapsProps): ReactNode {
  const connection = useSensorConnection();
  const otherStraps = straps.filter(({ id }) => id !== connection.sensor?.id);
  if (otherStraps.length > 0) return <StrapList straps={otherStraps} />;
  if (!connection.sensor || connection.status === 'notFound') {
    return <DiscoveryCard status={status} />;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<IconBadge icon={BluetoothSearching} />}
        title="No other sensors nearby"
        subtitle="Want to switch? Put a strap on and it will show up here."
      />
    </ListGroup>
  );
}

export function NearbyStraps(props: NearbyStrapsProps): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <Text variant="heading" role="heading">
          Straps nearby
        </Text>
        <View style={styles.progress}>
          <Spinner color="textSecondary" />
          <Text color="textSecondary">Searching</Text>
        </View>
      </View>
      <ScanResults {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 6,
  },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
