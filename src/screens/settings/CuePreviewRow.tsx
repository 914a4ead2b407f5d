import AudioLines from 'lucide-react-native/icons/audio-lines';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useColors } from '../../theme/colors';
import { RIDE_COLORS } from '../../theme/rideColors';
import type { CuePreview } from './cuePreviews';

interface CuePreviewRowProps {
  preview: CuePreview;
  isPlaying: boolean;
  onPlay: () => void;
}

export function CuePreviewRow({ preview, isPlaying, onPlay }: CuePreviewRowProps): ReactNode {
  const { title, subtitle, icon: Icon, zoneState } = preview;
  const colors = useColors();
  const badgeColors = zoneState
    ? RIDE_COLORS[zoneState]
    : { background: colors.accentSurface, text: colors.accent };
  const PlaybackIcon = isPlaying ? AudioLines : CirclePlay;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      onPress={onPlay}
      leading={
        <View style={[styles.badge, { backgroundColor: badgeColors.background }]}>
          <Icon color={badgeColors.text} size={24} strokeWidth={2.5} />
        </View>
      }
      trailing={<PlaybackIcon color={colors.accent} size={32} strokeWidth={1.75} />}
    />
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 14, padding: 10 },
});
