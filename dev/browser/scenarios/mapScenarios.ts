import type { Scenario } from './scenario';

export const mapScenarios: Scenario[] = [];
