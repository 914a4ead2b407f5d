import type { LocalDate } from '../domain/localDate';
import { useScreenStore } from './useScreenStore';
import { useServices } from './useServices';

export function useToday(): LocalDate {
  return useScreenStore(useServices().calendar.store);
}
