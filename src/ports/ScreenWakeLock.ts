export interface ScreenWakeLock {
  acquireLock(): Promise<void>;
  releaseLock(): Promise<void>;
}
