import type { Scenario } from './scenario';

export const syncScenarios: Scenario[] = [];
