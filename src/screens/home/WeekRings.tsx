import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { formatCount, toWholeMinutes } from '../../domain/format';
import { getWeekRange } from '../../domain/localDate';
import { useDailyTotals } from '../../hooks/useDailyTotal';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useColors } from '../../theme/colors';

export function WeekRings(): ReactNode {
  const colors = useColors();
  const { dateFormatter } = useServices();
  const today = useToday();
  const totals = useDailyTotals(getWeekRange(today));

  return (
    <View style={[styles.week, { borderColor: colors.border }]}>
      {totals.map(({ date, secInTarget, goalSec, met }) => {
        const minutes = formatCount(toWholeMinutes(secInTarget), 'minute');
        const label = `${dateFormatter.formatWeekdayDate(date)}, ${minutes} in your zone`;
        return (
          <View
            key={date}
            accessible
            role="group"
            aria-label={met ? `${label}, goal reached` : label}
            style={styles.day}
          >
            <ProgressRing progress={secInTarget / goalSec} size={32} strokeWidth={4}>
              {met && <Check color={colors.accent} size={16} strokeWidth={3.5} />}
            </ProgressRing>
            <Text
              variant={date === today ? 'secondaryBold' : 'secondary'}
              color={date === today ? 'accent' : 'textSecondary'}
            >
              {dateFormatter.formatWeekdayInitial(date)}
            </Text>
            {date === today && (
              <View style={[styles.todayMarker, { backgroundColor: colors.accent }]} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    paddingTop: 14,
  },
  day: { alignItems: 'center', gap: 2 },
  todayMarker: { position: 'absolute', bottom: -5, width: 5, height: 5, borderRadius: 3 },
});
