import { AppRegistry, DevSettings } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/native';
import { BILLING_OUTCOMES, createFakeBilling } from './billing.fake';

let billingOutcome = 'success';
for (const outcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Billing outcome: ${outcome}`, () => {
    billingOutcome = outcome;
  });
}

const nativeServices = createNativeServices();
const services = {
  ...nativeServices,
  billing: createFakeBilling(nativeServices.keyValueStorage, () => billingOutcome),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
