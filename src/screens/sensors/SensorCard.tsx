import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { isBatteryLow } from '../../domain/sensor';
import { useColors, type ColorName, type Tone } from '../../theme/colors';
import { TEXT_STYLES } from '../../theme/typography';

const FULL_BATTERY_PERCENT = 80;

export interface SensorDescription {
  tone: Tone;
  label: string;
  /** Shown while `bpm` is null. */
  advice: string;
}

interface SensorCardProps extends SensorDescription {
  name: string;
  bpm: number | null;
  batteryPercent: number | null;
}

function BatteryLevel({ percent, color }: { percent: number; color: ColorName }): ReactNode {
  const colors = useColors();
  const ChargedIcon = percent >= FULL_BATTERY_PERCENT ? BatteryFull : BatteryMedium;
  const Icon = isBatteryLow(percent) ? BatteryLow : ChargedIcon;
  return (
    <View accessible role="img" aria-label={`Battery ${percent}%`} style={styles.battery}>
      <Icon color={colors[color]} size={26} />
      <Text variant="bodyBold" color={color}>
        {percent}%
      </Text>
    </View>
  );
}

function LiveBpm({ bpm }: { bpm: number }): ReactNode {
  const { onAccent } = useColors();
  return (
    <View accessible role="img" aria-label={`${bpm} beats per minute`} style={styles.liveBpm}>
      <Heart color={onAccent} fill={onAccent} size={38} />
      <View style={styles.figure}>
        <Text variant="numberHero" color="onAccent">
          {bpm}
        </Text>
        <Text variant="bodyBold" color="onAccent">
          bpm
        </Text>
      </View>
    </View>
  );
}

export function SensorCard({
  name,
  bpm,
  batteryPercent,
  tone,
  label,
  advice,
}: SensorCardProps): ReactNode {
  const colors = useColors();
  const isLive = bpm !== null;
  const textColor = isLive ? 'onAccent' : 'text';
  useAnnouncement(`${name}, ${label}`);
  return (
    <Card
      style={[styles.card, { backgroundColor: isLive ? colors.accent : colors[`${tone}Surface`] }]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="heading" role="heading" color={textColor}>
            {name}
          </Text>
          <Text variant="bodyStrong" color={isLive ? 'onAccent' : tone}>
            {label}
          </Text>
        </View>
        {batteryPercent !== null && <BatteryLevel percent={batteryPercent} color={textColor} />}
      </View>
      <View style={styles.body}>
        {isLive ? (
          <LiveBpm bpm={bpm} />
        ) : (
          <>
            <View>
              <Heart color={colors[tone]} size={38} strokeWidth={1.75} />
            </View>
            <Text>{advice}</Text>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  battery: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // One height with and without a bpm, so that the rows under the card do not move.
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TEXT_STYLES.numberHero.lineHeight,
  },
  liveBpm: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
});
