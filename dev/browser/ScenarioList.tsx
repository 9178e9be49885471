import type { ReactNode } from 'react';

import { clearBrowserStorage } from './browserStorage';
import { SCENARIOS } from './scenarios';
import type { Scenario } from './scenarios/scenario';

export function ScenarioList({ currentScenario }: { currentScenario: Scenario }): ReactNode {
  async function resetScenario(): Promise<void> {
    await clearBrowserStorage(currentScenario.name);
    window.location.reload();
  }

  return (
    <nav className="scenarios" aria-label="Scenarios">
      <button onClick={resetScenario}>Reset this scenario</button>
      {SCENARIOS.map(({ name, description }) => (
        <a key={name} href={`?scenario=${name}`} aria-current={name === currentScenario.name}>
          {description}
        </a>
      ))}
    </nav>
  );
}
