import type { LocationAccess } from '../domain/access';
import type { LocationSample } from '../domain/ride';

export interface LocationFix extends Omit<LocationSample, 't'> {
  /** When the fix was taken, not when it arrived. */
  monotonicMs: number;
}

export interface LocationListener {
  /** A batch is ordered by time. It can arrive minutes late and repeat earlier fixes. */
  onFixes(fixes: LocationFix[]): void;
  onError(error: unknown): void;
}

export interface LocationSource {
  /** Shows no system prompt. */
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Requires the foreground. Updates continue with the screen locked. */
  startUpdates(listener: LocationListener): Promise<void>;
  /** Idempotent. Also stops updates that a killed process left registered. */
  stopUpdates(): Promise<void>;
}
