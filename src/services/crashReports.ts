import type { CrashReports } from './crashReports.types';

/** Crashlytics has no web version, so the browser sends nothing. */
export const crashReports: CrashReports = { start: () => {}, record: () => {} };
