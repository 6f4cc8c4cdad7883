import { healthConnect } from './healthConnect';
import type { HealthSourceFor } from './healthSource';

export const healthSourceFor: HealthSourceFor = () => healthConnect;
