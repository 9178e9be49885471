import type { Scenario } from './scenario';

export const locationScenarios: Scenario[] = [];
