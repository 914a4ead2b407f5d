import Bike from 'lucide-react-native/icons/bike';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconCard } from '../../components/IconCard';
import { navigateBack } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { WellnessNote } from '../../components/WellnessNote';

const WARNING_SIGNS = [
  'Chest pain or pressure',
  'Dizziness or faintness',
  'Unusual breathlessness',
  'A racing or irregular heartbeat',
];

export function HealthNoteScreen(): ReactNode {
  return (
    <Screen title="Health note">
      <WellnessNote />
      <IconCard icon={OctagonAlert} tone="danger" title="When to stop riding">
        <Text color="textSecondary">Whatever the app shows, stop and get help if you notice:</Text>
        {WARNING_SIGNS.map((sign) => (
          <View key={sign} style={styles.sign}>
            <Text aria-hidden variant="bodyBold" color="danger" style={styles.bullet}>
              •
            </Text>
            <Text variant="bodyStrong">{sign}</Text>
          </View>
        ))}
        <Text color="textSecondary">
          Call your emergency number for chest pain, or if any of these is severe or doesn’t pass
          quickly.
        </Text>
      </IconCard>
      <IconCard icon={HeartPulse} title="Zones are an estimate">
        <Text color="textSecondary">
          Zones from your age can be off by 10&nbsp;bpm or more, and medication such as a
          beta-blocker can put them out of reach. Sensors can misread, too. Trust how you feel: at
          an easy pace, you can chat. If your doctor gives you a range, use that.
        </Text>
      </IconCard>
      <IconCard icon={Bike} title="The road comes first">
        <Text color="textSecondary">
          Listen for the cues, keep glances short, and stop before you touch your phone.
        </Text>
      </IconCard>
      <IconCard icon={ShieldCheck} title="Your privacy">
        <Text color="textSecondary">
          There’s no account, no ads and no tracking. Your profile, heart rates and routes stay on
          this phone, unless you share a file or turn on saving to your phone’s health app. You can
          erase them any time in Settings.
        </Text>
      </IconCard>
      <Button label="Done" variant="secondary" onPress={navigateBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', gap: 10, paddingLeft: 4 },
  bullet: { flexShrink: 0 },
});
