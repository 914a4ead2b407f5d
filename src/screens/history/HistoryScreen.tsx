import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateMessage } from '../../components/StateMessage';
import type { HistoryInterval } from '../../domain/history';
import { useRidePages } from '../../hooks/useRidePages';
import { useStartRide } from '../../hooks/useStartRide';
import { CARD_GAP, SCREEN_MARGIN } from '../../theme/layout';
import { RideRow } from './RideRow';
import { TrendCard } from './TrendCard';
import { ZoneMinutesCard } from './ZoneMinutesCard';

const INTERVAL_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

function HistoryOverview(): ReactNode {
  const [chartInterval, setChartInterval] = useState<HistoryInterval>('day');
  return (
    <View style={styles.overview}>
      <ScreenHeader
        title="History"
        titleAction={
          <Button
            label="Export"
            icon={Share}
            variant="tonal"
            size="small"
            onPress={() => router.navigate('/export')}
          />
        }
      />
      <SegmentedControl
        label="Show time in each zone by"
        options={INTERVAL_OPTIONS}
        value={chartInterval}
        onChange={setChartInterval}
      />
      <ZoneMinutesCard key={chartInterval} interval={chartInterval} />
      <TrendCard />
    </View>
  );
}

function EmptyHistory(): ReactNode {
  const startRide = useStartRide();
  return (
    <Screen
      kind="tab"
      title="History"
      footer={<Button label="Start ride" icon={Bike} onPress={startRide} />}
    >
      <StateMessage
        icon={Bike}
        title="No rides yet — start your first ride"
        message="Your rides and your minutes in zone will show up here."
      />
      <TrendCard />
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  const { rides, loadNextPage } = useRidePages();
  if (rides.length === 0) return <EmptyHistory />;
  return (
    <ScreenFrame>
      <FlatList
        data={rides}
        keyExtractor={(ride) => ride.id}
        renderItem={({ item }) => <RideRow ride={item} />}
        ListHeaderComponent={HistoryOverview}
        onEndReached={loadNextPage}
        contentContainerStyle={styles.list}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: CARD_GAP },
  overview: { gap: CARD_GAP, paddingBottom: 4 },
});
