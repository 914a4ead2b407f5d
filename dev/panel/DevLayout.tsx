import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import type { DevEnvironment } from '../devEnvironment';
import { DevPanel, PANEL_COLOR } from './DevPanel';

const PANEL_WIDTH = 290;
const MIN_SIDE_BY_SIDE_WIDTH = 960;

/** Shows the panel beside the app, or collapsed behind a tab on a phone-sized screen. */
export function DevLayout({
  environment,
  children,
}: PropsWithChildren<{ environment: DevEnvironment }>): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[styles.layout, isWide && styles.wideLayout]}>
      <View style={isWide ? styles.phoneFrame : styles.fullScreen}>{children}</View>
      {(isWide || isExpanded) && (
        <View style={isWide ? styles.sidePanel : styles.overlayPanel}>
          <DevPanel environment={environment} />
        </View>
      )}
      {!isWide && (
        <Pressable
          role="button"
          aria-label="Dev panel"
          aria-expanded={isExpanded}
          hitSlop={12}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.tab, { right: isExpanded ? PANEL_WIDTH : 0 }]}
        >
          <Text style={styles.tabLabel}>{isExpanded ? '›' : '‹'}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row', backgroundColor: PANEL_COLOR },
  wideLayout: { alignItems: 'center', justifyContent: 'center', gap: 32, padding: 16 },
  fullScreen: { flex: 1 },
  phoneFrame: { width: 390, height: '100%', maxHeight: 844, borderRadius: 28, overflow: 'hidden' },
  sidePanel: { width: 380, height: '100%', maxHeight: 844 },
  overlayPanel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: PANEL_WIDTH,
    paddingVertical: 40,
    backgroundColor: PANEL_COLOR,
  },
  tab: {
    position: 'absolute',
    top: '30%',
    paddingHorizontal: 5,
    paddingVertical: 16,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: PANEL_COLOR,
  },
  tabLabel: { color: 'white', fontSize: 18 },
});
