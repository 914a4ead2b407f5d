import type { ReactNode } from 'react';
import { Image, StyleSheet, useColorScheme, View } from 'react-native';
import darkSplashImage from '../../../assets/images/splash-dark.png';
import splashImage from '../../../assets/images/splash.png';
import { useColors } from '../../theme/colors';

/** Continues the native splash screen of app.config.ts, which hides at the first render. */
export function SplashScreen(): ReactNode {
  const colors = useColors();
  const source = useColorScheme() === 'dark' ? darkSplashImage : splashImage;
  return (
    <View
      role="progressbar"
      aria-label="Loading"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <Image source={source} fadeDuration={0} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { width: 192, height: 192 },
});
