import { useCallback } from 'react';
import { canPromptForEffort } from '../domain/profile';
import { calculateProgramProgress, type ProgramProgress } from '../domain/program/progress';
import { getEnrollment, getProgramRange } from '../domain/program/schedule';
import { useProfile } from './useProfile';
import { useRideQuery } from './useRides';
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
