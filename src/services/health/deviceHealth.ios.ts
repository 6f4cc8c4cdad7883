import { healthKit } from './healthKit';
import type { HealthSourceFor } from './healthSource';

export const healthSourceFor: HealthSourceFor = () => healthKit;
