/** Local diagnostics only: nothing leaves the phone. */
export interface Logger {
  logError(message: string, cause: unknown): void;
}
