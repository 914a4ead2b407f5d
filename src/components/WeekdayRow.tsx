import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateFormatter } from '../domain/dateFormatter';
import type { LocalDate } from '../domain/localDate';
import { useColors } from '../theme/colors';
import { Text } from './Text';

interface WeekdayRowProps {
  /** Screen readers get the date, then `description`. */
  days: { date: LocalDate; description: string; marker: ReactNode }[];
  today: LocalDate;
  dateFormatter: DateFormatter;
}

/** The days of one week under a divider, each with its marker above its initial. */
export function WeekdayRow({ days, today, dateFormatter }: WeekdayRowProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.week, { borderColor: colors.border }]}>
      {days.map(({ date, description, marker }) => (
        <View
          key={date}
          accessible
          role="group"
          aria-label={`${dateFormatter.formatWeekdayDate(date)}, ${description}`}
          style={styles.day}
        >
          {marker}
          <Text
            variant={date === today ? 'secondaryBold' : 'secondary'}
            color={date === today ? 'accent' : 'textSecondary'}
          >
            {dateFormatter.formatWeekdayInitial(date)}
          </Text>
          {date === today && <View style={[styles.todayDot, { backgroundColor: colors.accent }]} />}
        </View>
      ))}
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
  todayDot: { position: 'absolute', bottom: -5, width: 5, height: 5, borderRadius: 3 },
});
