import Bike from 'lucide-react-native/icons/bike';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WeekdayRow } from '../../components/WeekdayRow';
import { listDatesInRange, type LocalDate } from '../../domain/localDate';
import type { ProgramWeek } from '../../domain/program/progress';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme/colors';

/** A past day without a ride is drawn as rest, which is part of the plan. */
const DAY_APPEARANCES = {
  ride: { label: 'ride day', Icon: Bike, background: 'accent', content: 'onAccent' },
  rest: { label: 'rest day', Icon: Coffee, background: 'accentSurface', content: 'accent' },
  open: { label: 'still open', Icon: null, background: 'border', content: 'text' },
} as const;

function getDayKind(
  week: ProgramWeek,
  date: LocalDate,
  today: LocalDate,
): keyof typeof DAY_APPEARANCES {
  if (week.rides.some((ride) => ride.localDate === date)) return 'ride';
  return date < today ? 'rest' : 'open';
}

interface RideDaysProps {
  week: ProgramWeek;
  today: LocalDate;
}

export function RideDays({ week, today }: RideDaysProps): ReactNode {
  const colors = useColors();
  const { dateFormatter } = useServices();
  const days = listDatesInRange(week).map((date) => {
    const { label, Icon, background, content } = DAY_APPEARANCES[getDayKind(week, date, today)];
    const marker = (
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        {Icon && <Icon color={colors[content]} size={18} />}
      </View>
    );
    return { date, description: label, marker };
  });
  return <WeekdayRow days={days} today={today} dateFormatter={dateFormatter} />;
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
