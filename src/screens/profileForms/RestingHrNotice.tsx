import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { isTargetNearRestingHr } from '../../domain/profile';
import type { BpmRange } from '../../domain/zones';

interface RestingHrNoticeProps {
  targetBand: BpmRange;
  restingHr: number | null;
}

export function RestingHrNotice({ targetBand, restingHr }: RestingHrNoticeProps): ReactNode {
  if (restingHr === null || !isTargetNearRestingHr(targetBand, restingHr)) return null;
  return (
    <Notice
      tone="warning"
      message={`Your zone starts at ${targetBand.lowBpm} bpm and you rest at ${restingHr}, so you may reach it with very little effort. Resting heart rate doesn’t change your zones.`}
    />
  );
}
