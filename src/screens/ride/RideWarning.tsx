import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { LocationAccess } from '../../domain/access';
import type { RideSnapshot } from '../../domain/activeRide';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { CARD_RADIUS, RIDE_TOUCH_SIZE } from '../../theme/layout';
import { RideText, useRideTheme } from './RideTheme';

type MissingLocationAccess = Exclude<LocationAccess, 'granted'>;

const ALLOW_LOCATION_MESSAGE = 'Allow location for speed and more reliable cues';
const LOCATION_MESSAGES: Record<MissingLocationAccess, string> = {
  undetermined: ALLOW_LOCATION_MESSAGE,
  denied: ALLOW_LOCATION_MESSAGE,
  approximate: 'Allow precise location to see speed and distance',
  servicesOff: 'Turn on your phone’s location to see speed and distance',
};

function getErrorMessage(snapshot: RideSnapshot): string | null {
  if (snapshot.hasStorageError) {
    return 'Can’t save right now. Is your phone full? Coaching continues.';
  }
  if (snapshot.hasAudioError) return 'Cues may not be playing. Keep an eye on the color.';
  if (snapshot.hasBackgroundError) {
    return 'Keep the screen on. Cues may stop if you lock your phone.';
  }
  return null;
}

function getMissingAccess({ locationAccess }: RideSnapshot): MissingLocationAccess | null {
  return locationAccess === 'granted' ? null : locationAccess;
}

export function hasRideWarning(snapshot: RideSnapshot): boolean {
  return getErrorMessage(snapshot) !== null || getMissingAccess(snapshot) !== null;
}

/** Shows only the most serious problem, to keep the screen readable at a glance. */
export function RideWarning({ snapshot }: { snapshot: RideSnapshot }): ReactNode {
  const errorMessage = getErrorMessage(snapshot);
  if (errorMessage !== null) return <ErrorBanner message={errorMessage} />;
  const missingAccess = getMissingAccess(snapshot);
  return missingAccess && <LocationBanner access={missingAccess} />;
}

function ErrorBanner({ message }: { message: string }): ReactNode {
  const { colors } = useRideTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors.text }]}>
      <TriangleAlert color={colors.background} size={24} />
      <RideText variant="secondaryBold" isInverted style={styles.message}>
        {message}
      </RideText>
    </View>
  );
}

function LocationBanner({ access }: { access: MissingLocationAccess }): ReactNode {
  const { colors } = useRideTheme();
  const { systemSettings } = useServices();
  const openSettings = useAction(() =>
    systemSettings.openPage(access === 'servicesOff' ? 'location' : 'app'),
  );
  return (
    <Touchable
      accessibilityHint="Opens your phone’s settings"
      onPress={() => openSettings.runAction()}
      style={[styles.banner, { minHeight: RIDE_TOUCH_SIZE, backgroundColor: colors.surface }]}
    >
      <MapPinOff color={colors.text} size={24} />
      <RideText variant="secondaryBold" style={styles.message}>
        {LOCATION_MESSAGES[access]}
      </RideText>
      <ChevronRight color={colors.text} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  message: { flex: 1 },
});
