import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen
      kind="root"
      footer={<Button label="Back to the app" onPress={() => router.replace('/')} />}
    >
      <StateMessage
        icon={Signpost}
        title="Wrong turn"
        message="That link doesn’t lead anywhere in this app."
      />
    </Screen>
  );
}
