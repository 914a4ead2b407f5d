import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

/** Runs `effect` each time the keyboard has opened and the screen has been resized for it. */
export function useKeyboardShowEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // On Android, the scroll view shrinks in the render that follows this event.
      requestAnimationFrame(() => runEffect());
    });
    return () => subscription.remove();
  }, []);
}
