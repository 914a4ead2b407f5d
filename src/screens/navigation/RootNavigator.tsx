import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme/colors';

/**
 * The profile and the ride's phase select the root of the stack. A ride has no screen under it, so
 * no back navigation can leave it.
 */
export function RootNavigator(): ReactNode {
  const { rideRecorder, riderProfile } = useServices();
  const { background } = useColors();
  const hasProfile = useSyncExternalStore(
    riderProfile.store.subscribe,
    () => riderProfile.store.getState() !== null,
  );
  const phase = useSyncExternalStore(
    rideRecorder.store.subscribe,
    () => rideRecorder.store.getState().phase,
  );

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, orientation: 'portrait_up' }}>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
        <Stack.Protected guard={hasProfile && phase === 'idle'}>
          <Stack.Screen name="(main)" options={{ animation: 'fade' }} />
          <Stack.Screen name="ride-permissions" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'recording'}>
          <Stack.Screen name="ride" options={{ animation: 'fade', orientation: 'default' }} />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'ended'}>
          <Stack.Screen name="summary" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'interrupted'}>
          <Stack.Screen name="interrupted-ride" />
        </Stack.Protected>
        <Stack.Protected guard={hasProfile && (phase === 'idle' || phase === 'recording')}>
          <Stack.Screen name="(sensors)" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'idle'}>
          <Stack.Screen name="restore" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
