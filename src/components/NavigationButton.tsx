import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';

/** A text button for `navigationAction`. It ends at the screen margin, and wraps beside Back. */
export function NavigationButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button variant="text" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, paddingHorizontal: 0 },
});
