import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ProgressRing } from '../../components/ProgressRing';
import { WeekdayRow } from '../../components/WeekdayRow';
import { formatWholeMinutes } from '../../domain/format';
import { getWeekRange } from '../../domain/localDate';
import { useDailyTotals } from '../../hooks/useDailyTotal';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useColors } from '../../theme/colors';

export function WeekRings(): ReactNode {
  const colors = useColors();
  const { dateFormatter } = useServices();
  const today = useToday();
  const days = useDailyTotals(getWeekRange(today)).map(({ date, secInTarget, goalSec, met }) => {
    const minutes = `${formatWholeMinutes(secInTarget)} in your zone`;
    const marker = (
      <ProgressRing progress={secInTarget / goalSec} size={32} strokeWidth={4}>
        {met && <Check color={colors.accent} size={16} strokeWidth={3.5} />}
      </ProgressRing>
    );
    return { date, description: met ? `${minutes}, goal reached` : minutes, marker };
  });

  return <WeekdayRow days={days} today={today} dateFormatter={dateFormatter} />;
}
