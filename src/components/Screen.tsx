import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/colors';
import { CARD_GAP, SCREEN_MARGIN } from '../theme/layout';
import { NavigationBar } from './NavigationBar';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useLayoutSize } from './useLayoutSize';

const CONTENT_BOTTOM_PADDING = 6;

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** 'stack' has a Back button. 'tab' ends at the tab bar. 'root' has neither. */
  kind?: 'stack' | 'tab' | 'root';
  /** Opposite the Back button. */
  navigationAction?: ReactNode;
  /** Stays under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
}

export function Screen({
  kind = 'stack',
  navigationAction,
  footer,
  scrollViewRef,
  children,
  title,
  ...header
}: ScreenProps): ReactNode {
  const colors = useColors();
  const [viewport, handleLayout] = useLayoutSize({ width: 0, height: Infinity });
  const [contentHeight, setContentHeight] = useState(0);
  // A divider above the footer shows that the content scrolls.
  const dividerColor =
    contentHeight - viewport.height > CONTENT_BOTTOM_PADDING ? colors.border : 'transparent';
  const insets = useSafeAreaInsets();
  const bottomPadding = {
    paddingBottom: kind === 'tab' ? CARD_GAP : Math.max(insets.bottom + 4, CARD_GAP),
  };
  return (
    <ScreenFrame>
      {kind === 'stack' && <NavigationBar action={navigationAction} />}
      <ScrollView
        ref={scrollViewRef}
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          kind === 'stack' && styles.stackContent,
          !footer && bottomPadding,
        ]}
      >
        {title !== undefined && <ScreenHeader title={title} {...header} />}
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, bottomPadding, { borderColor: dividerColor }]}>{footer}</View>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: CONTENT_BOTTOM_PADDING,
  },
  stackContent: { paddingTop: 2 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 9, borderTopWidth: 1 },
});
