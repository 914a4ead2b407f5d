import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function StackNavigator(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
