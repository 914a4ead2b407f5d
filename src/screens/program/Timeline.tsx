import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import type { ProgramProgress } from '../../domain/program/progress';
import { listTimelineEntries, type TimelineEntry } from '../../domain/program/timeline';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme/colors';
import { CONTROL_RADIUS } from '../../theme/layout';

const MARKER_SIZE = 36;

function EntryMarker({ entry }: { entry: TimelineEntry }): ReactNode {
  const colors = useColors();
  if (entry.kind === 'break' || entry.kind === 'rest') {
    return <IconBadge icon={Coffee} size={MARKER_SIZE} />;
  }
  if (entry.kind === 'extra') return <IconBadge icon={Repeat} size={MARKER_SIZE} />;
  return (
    <ProgressRing progress={entry.completion} size={MARKER_SIZE} strokeWidth={4}>
      {entry.completion === 1 ? (
        <Check color={colors.accent} size={18} strokeWidth={3.5} />
      ) : (
        <Bike color={entry.kind === 'future' ? colors.outline : colors.accent} size={17} />
      )}
    </ProgressRing>
  );
}

function EntryRow({ entry }: { entry: TimelineEntry }): ReactNode {
  const colors = useColors();
  const dates = useServices().dateFormatter.formatDateRange(entry);
  const isCurrent = entry.kind === 'current';
  return (
    <View
      accessible
      role="group"
      aria-label={`${entry.title}${isCurrent ? ', current' : ''}, ${dates}, ${entry.detail}`}
      style={isCurrent && [styles.currentRow, { backgroundColor: colors.accentSurface }]}
    >
      <ListRow
        leading={<EntryMarker entry={entry} />}
        title={entry.title}
        value={dates}
        subtitle={entry.detail}
      />
    </View>
  );
}

export function Timeline({ progress }: { progress: ProgramProgress }): ReactNode {
  return (
    <ListGroup title="Week by week">
      {listTimelineEntries(progress).map((entry) => (
        <EntryRow key={entry.startDate} entry={entry} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  currentRow: {
    marginHorizontal: -10,
    marginVertical: 6,
    paddingHorizontal: 10,
    borderRadius: CONTROL_RADIUS,
  },
});
