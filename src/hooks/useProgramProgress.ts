import { useCallback } from 'react';
import type { LocalDate } from '../domain/localDate';
import { canPromptForEffort } from '../domain/profile';
import { calculateProgramProgress, type ProgramProgress } from '../domain/program/progress';
import { getEnrollment, getProgramRange } from '../domain/program/schedule';
import { useProfile } from './useProfile';
import { useRideQuery, useRides } from './useRides';
import { useToday } from './useToday';

/** Null when the rider follows no program. */
export function useProgramProgress(): ProgramProgress | null {
  const profile = useProfile();
  const today = useToday();
  return useRideQuery(
    useCallback(
      (queries) => {
        const enrollment = getEnrollment(profile);
        if (!enrollment) return null;
        return calculateProgramProgress({
          enrollment,
          rides: queries.listSavedRides(getProgramRange(enrollment)),
          today,
          canPromptForEffort: canPromptForEffort(profile),
        });
      },
      [profile, today],
    ),
  );
}

/** Returns the progress that the rider would have after starting on `programStart`. */
export function useProgramPreview(programStart: LocalDate): ProgramProgress {
  const enrollment = { programStart, repeatedWeeks: [] };
  return calculateProgramProgress({
    enrollment,
    rides: useRides(getProgramRange(enrollment)),
    today: useToday(),
    canPromptForEffort: canPromptForEffort(useProfile()),
  });
}
