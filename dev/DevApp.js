import { useEffect, useState } from 'react';

import App from '../App';
import { BILLING_MODES } from './fakeBilling';
import { prepareStorage, SCENARIO_NAMES } from './scenarios/prepareStorage';

/** Runs the app, and restarts it on the scenario that the dev menu chooses. */
export default function DevApp({ environment: { services, initialOptions, installMenu } }) {
  const [options, setOptions] = useState(initialOptions);
  const [appliedOptions, setAppliedOptions] = useState(null);

  useEffect(() => {
    installMenu([
      ...SCENARIO_NAMES.map((scenario) => ({
        name: `Scenario: ${scenario}`,
        callback: () => setOptions({ ...initialOptions, scenario }),
      })),
      ...BILLING_MODES.map((mode) => ({
        name: `Billing: ${mode}`,
        callback: () => services.billing.setMode(mode),
      })),
    ]);
  }, [installMenu, initialOptions, services]);

  useEffect(() => {
    prepareStorage(services, options).then(() => setAppliedOptions(options));
  }, [services, options]);

  return options === appliedOptions ? <App services={services} /> : null;
}
