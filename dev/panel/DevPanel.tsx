import { useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import type { DevEnvironment } from '../devEnvironment';
import type { FakePorts } from '../fakes/ports';
import { listCommandGroups } from './commands';

export const PANEL_COLOR = '#23272F';
const VISIBLE_CUE_COUNT = 4;

export function DevPanel({ environment }: { environment: DevEnvironment }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <CueLog ports={environment.ports} />
      {listCommandGroups(environment).map(({ title, commands }) => (
        <View key={title} role="group" aria-label={title}>
          <Text style={styles.title}>{title}</Text>
          <View style={styles.commands}>
            {commands.map(({ label, runCommand }) => (
              <Pressable
                key={label}
                role="button"
                onPress={runCommand}
                style={({ pressed }) => [styles.command, pressed && styles.pressedCommand]}
              >
                <Text style={styles.text}>{label}</Text>
              </Pressable>
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

function CueLog({ ports: { audioOutput, clock } }: { ports: FakePorts }): ReactNode {
  const nowMs = useSyncExternalStore(clock.subscribeToTicks, clock.getMonotonicMs);
  const recentCues = audioOutput.playedCues.slice(-VISIBLE_CUE_COUNT).reverse();
  return (
    <View style={styles.cueLog}>
      <Text style={styles.title}>Cues played: {audioOutput.playedCues.length}</Text>
      {recentCues.map(({ kind, monotonicMs, text }, cueIndex) => (
        <Text key={cueIndex} numberOfLines={1} style={styles.text}>
          {(nowMs - monotonicMs) / 1000} s ago · {kind} · {text ?? 'tone'}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, padding: 12 },
  cueLog: { height: 86 },
  title: { color: '#AEB6C4', fontSize: 12, fontWeight: '600', marginBottom: 3 },
  text: { color: 'white', fontSize: 13 },
  commands: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  command: {
    borderRadius: 7,
    paddingHorizontal: 10,
    paddingVertical: 6,
    backgroundColor: '#3B4250',
  },
  pressedCommand: { backgroundColor: '#5A657A' },
});
