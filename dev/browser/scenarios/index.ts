import { accountScenarios } from './accountScenarios';
import { faultScenarios } from './faultScenarios';
import { importScenarios } from './importScenarios';
import { locationScenarios } from './locationScenarios';
import { mapScenarios } from './mapScenarios';
import { placeScenarios } from './placeScenarios';
import type { Scenario } from './scenario';
import { sharingScenarios } from './sharingScenarios';
import { syncScenarios } from './syncScenarios';

export const SCENARIOS: Scenario[] = [
  ...placeScenarios,
  ...mapScenarios,
  ...locationScenarios,
  ...importScenarios,
  ...accountScenarios,
  ...syncScenarios,
  ...sharingScenarios,
  ...faultScenarios,
];

export function findScenario(name: string | null): Scenario {
  const scenario = SCENARIOS.find((candidate) => candidate.name === (name ?? 'demo'));

  if (!scenario) {
    throw new RangeError(
      `scenario must be one of ${SCENARIOS.map((candidate) => candidate.name).join(', ')}, received ${name}`,
    );
  }

  return scenario;
}
