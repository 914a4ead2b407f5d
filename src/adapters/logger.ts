import type { Logger } from '../ports/Logger';

/** Writes to the system log: Logcat on Android, the unified log on iOS. */
export function createLogger(): Logger {
  return { logError: (message, cause) => console.error(message, cause) };
}
