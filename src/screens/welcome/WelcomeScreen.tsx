import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { WellnessNote } from '../../components/WellnessNote';
import { useColors } from '../../theme/colors';
import { CARD_GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../theme/layout';
import { useWelcomeColors } from '../../theme/welcomeColors';
import { WelcomeIllustration } from './WelcomeIllustration';

/** On a shorter screen, a second button in the footer would cover the wellness note. */
const MIN_TWO_BUTTON_HEIGHT = 660;

/** Does not use `Screen`, because the illustration extends to the edges and behind the status bar. */
export function WelcomeScreen(): ReactNode {
  const { background } = useColors();
  const { sky } = useWelcomeColors();
  const insets = useSafeAreaInsets();
  const isShortScreen = useSafeAreaFrame().height < MIN_TWO_BUTTON_HEIGHT;
  const paddingBottom = Math.max(insets.bottom, 10);
  return (
    <View style={[styles.screen, { backgroundColor: background, paddingBottom }]}>
      <View style={{ height: insets.top, backgroundColor: sky }} />
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <WelcomeIllustration />
        <View style={[styles.column, styles.text]}>
          <ScreenHeader
            title="Ride by your heart, not&nbsp;your speed"
            subtitle="One color and a short voice cue tell you when to change your pedal assist."
          />
          <WellnessNote>
            <Button
              variant="text"
              label="Full health note"
              style={styles.noteLink}
              onPress={() => router.navigate('/health-note')}
            />
          </WellnessNote>
          <Text variant="secondary" color="textSecondary" align="center">
            No account. No ads. Rides stay on your phone.
          </Text>
          {isShortScreen && <RestoreButton />}
        </View>
      </ScrollView>
      <View style={styles.column}>
        <Button label="I understand" onPress={() => router.navigate('/setup/rider')} />
        {!isShortScreen && <RestoreButton />}
      </View>
    </View>
  );
}

function RestoreButton(): ReactNode {
  return (
    <Button
      variant="text"
      label="Restore from a backup"
      onPress={() => router.navigate('/restore')}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
  },
  text: { gap: CARD_GAP },
  // Cancels the button's padding, so that its label aligns with the note.
  noteLink: { alignSelf: 'flex-start', marginLeft: -16, marginVertical: -12 },
});
