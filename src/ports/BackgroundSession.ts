/** Keeps the ride running while the screen is locked. */
export interface BackgroundSession {
  /**
   * Rejects when the session cannot start; the ride then runs only with the screen on. On a running
   * session, it only updates `hasLocationUpdates`.
   */
  startSession(options: { hasLocationUpdates: boolean }): Promise<void>;
  /**
   * Called for each sample while riding. Where the process can be suspended between samples, it
   * extends the background time and postpones a "signal lost" notification.
   */
  extendSession(options: { isAudible: boolean }): void;
  /** Cancels that notification. Called when the signal-lost cue plays and on pause. */
  cancelSignalLostFallback(): void;
  /** Idempotent. Also stops a session that a killed process left behind. */
  stopSession(): Promise<void>;
}
