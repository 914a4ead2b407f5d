import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';

export function RideNotFoundScreen(): ReactNode {
  return (
    <Screen footer={<Button label="Go to History" onPress={() => router.dismissTo('/history')} />}>
      <StateMessage
        icon={SearchX}
        title="We can’t find this ride"
        message="It may have been deleted from this phone."
      />
    </Screen>
  );
}
