export interface CrashReports {
  /** Reports uncaught errors and rejections from now on. */
  start(): void;
  /** Reports an error that the app caught and survived. */
  record(error: unknown): void;
}
