import type { Scenario } from './scenario';

export const importScenarios: Scenario[] = [];
