import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { StateMessage } from '../../components/StateMessage';
import type { DiscoveryStatus } from '../../hooks/useStrapDiscovery';
import { DISCOVERY_MESSAGES } from './discoveryMessages';

export function DiscoveryCard({ status }: { status: DiscoveryStatus }): ReactNode {
  const { action, ...message } = DISCOVERY_MESSAGES[status];
  return (
    <Card style={styles.card}>
      <StateMessage {...message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 8 },
});
