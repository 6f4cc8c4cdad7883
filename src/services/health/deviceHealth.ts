import type { HealthSourceFor } from './healthSource';
import { sampleHealth } from './sampleHealth';

/** A browser has no health store. Made-up figures must never reach a real member's records. */
export const healthSourceFor: HealthSourceFor = (serverIsDemo) => (serverIsDemo ? sampleHealth : undefined);
