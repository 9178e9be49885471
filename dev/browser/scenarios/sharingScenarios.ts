import type { Scenario } from './scenario';

export const sharingScenarios: Scenario[] = [];
