import { Suspense, use, type ReactNode } from 'react';

import { App } from '../../src/App';
import { createBrowserServices } from './createBrowserServices';
import { PhoneFrame } from './PhoneFrame';
import { ScenarioList } from './ScenarioList';
import { findScenario } from './scenarios';
import { SplashStandIn } from './SplashStandIn';

const scenario = findScenario(new URLSearchParams(window.location.search).get('scenario'));
const servicesPromise = createBrowserServices(scenario);

function SeededApp(): ReactNode {
  return <App services={use(servicesPromise)} />;
}

export function Preview(): ReactNode {
  return (
    <div className="preview">
      <PhoneFrame>
        <Suspense fallback={<SplashStandIn />}>
          <SeededApp />
        </Suspense>
      </PhoneFrame>
      <ScenarioList currentScenario={scenario} />
    </div>
  );
}
