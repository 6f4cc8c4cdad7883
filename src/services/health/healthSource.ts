import type { LocalDate } from '@/domain/dates/localDate';
import type { HealthAccess } from '@/domain/health/activity';
import type { HealthReading } from '@/domain/health/healthRows';

export interface HealthSource {
  store: 'healthConnect' | 'healthKit' | 'sample';
  /** Never shows a question. */
  access(): Promise<HealthAccess>;
  /** Shows the system's question, unless the system will no longer ask it. */
  requestAccess(): Promise<void>;
  /** Each day's steps and active calories, and the latest heart rate. Call it only once access is granted. */
  read(first: LocalDate, last: LocalDate): Promise<HealthReading[]>;
  /** Opens the place where the member changes the permission. */
  openSettings?(): Promise<void>;
}

/** Undefined where the device has no health store. */
export type HealthSourceFor = (serverIsDemo: boolean) => HealthSource | undefined;
