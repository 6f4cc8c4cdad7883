import { useEffect } from 'react';
import { z } from 'zod';

import { readRow, writeRows } from '@/db/rows';
import { userValue } from '@/db/userValues';
import { shiftDate } from '@/domain/dates/localDate';
import { RECENT_DAYS, type HealthStatus } from '@/domain/health/activity';
import { SAMPLE_READER, type HealthReading } from '@/domain/health/healthRows';
import { replaces, samplesFrom } from '@/domain/health/readings';
import { healthSourceFor } from '@/services/health/deviceHealth';
import type { HealthSource } from '@/services/health/healthSource';
import { refuseSampleAccess } from '@/services/health/sampleHealth';
import { newId } from '@/services/ids';

import { editProfile, useProfile } from '../profile';
import { useServerConfig } from '../session';
import { useAppInFront } from '../support/inFront';
import { todayNow, useToday } from '../today';
import { useHealthCheckStore } from './healthStatus';

// Health Connect shows nothing from more than 30 days before the permission was given.
const HISTORY_DAYS = 30;
const READ_EVERY_MS = 5 * 60_000;

const readerId = userValue('health-reader', z.string(), '');

/** Each check takes the next number, and only the holder of the last one may store what it found. */
let lastCheck = 0;

function readerOf(source: HealthSource): string {
  if (source.store === 'sample') return SAMPLE_READER;
  if (!readerId.read()) readerId.write(newId());
  return readerId.read();
}

function storeReadings(readings: HealthReading[], source: HealthSource): HealthStatus {
  const samples = samplesFrom(readings, readerOf(source));
  const changed = samples.filter((sample) => replaces(sample, readRow('health_sample', sample.source_id)));
  writeRows(
    changed.map((data) => ({ kind: 'health_sample', id: data.source_id, data })),
    { automatic: true },
  );
  const tooOld = shiftDate(todayNow(), -RECENT_DAYS);
  return samples.some(({ date }) => date > tooOld) ? 'connected' : 'empty';
}

async function lookAt(source: HealthSource | undefined): Promise<HealthStatus | HealthReading[]> {
  if (!source) return 'unavailable';
  try {
    const access = await source.access();
    const today = todayNow();
    return access === 'granted' ? await source.read(shiftDate(today, 1 - HISTORY_DAYS), today) : access;
  } catch (error) {
    console.warn(error);
    return 'failed';
  }
}

export async function checkHealth(source: HealthSource | undefined): Promise<void> {
  const check = ++lastCheck;
  const found = await lookAt(source);
  if (check !== lastCheck) return;
  useHealthCheckStore.setState({ status: Array.isArray(found) ? storeReadings(found, source!) : found });
}

export async function askForHealthAccess(source: HealthSource | undefined): Promise<void> {
  await source?.requestAccess().catch(console.warn);
  // The question stays open for as long as the member likes.
  if (readRow('profile', 'profile')?.health_sync) await checkHealth(source);
}

/** The permission itself is left alone: Health Connect gives it up only at a restart, and HealthKit never. */
export function setHealthSync(on: boolean, source: HealthSource | undefined): void {
  editProfile({ health_sync: on });
  if (on) void askForHealthAccess(source);
}

export async function refuseSampleHealth(source: HealthSource): Promise<void> {
  await refuseSampleAccess();
  await checkHealth(source);
}

export function useHealthSource(): HealthSource | undefined {
  return healthSourceFor(useServerConfig()?.demo ?? false);
}

/** Mounted once for a member. It reads only while the app is in front, which is all that the permissions allow. */
export function useHealthUpkeep(): void {
  const { health_sync: on } = useProfile();
  const source = useHealthSource();
  const inFront = useAppInFront();
  const today = useToday();

  useEffect(() => {
    if (!on || !inFront) return;
    void checkHealth(source);
    const timer = setInterval(() => void checkHealth(source), READ_EVERY_MS);
    return () => clearInterval(timer);
  }, [on, source, inFront, today]);

  // A read still under way must not land after the switch went off, or in the next member's account.
  useEffect(() => (on ? forgetChecks : undefined), [on]);
}

function forgetChecks(): void {
  lastCheck++;
  useHealthCheckStore.setState({ status: 'checking' });
}
