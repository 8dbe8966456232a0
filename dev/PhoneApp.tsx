import { registerDevMenuItems } from 'expo-dev-client';

import App from '../App';
import { createDeviceServices } from '../services';
import { createBillingFake } from './billing.fake';
import { addResumeTrigger } from './resumeTrigger';
import { listBillingSwitches } from './switches';

const deviceServices = createDeviceServices();
const billing = createBillingFake();
const system = addResumeTrigger(deviceServices.system);
const services = { ...deviceServices, billing, system };

void registerDevMenuItems(
  Object.entries(listBillingSwitches(billing, system.emitResume)).map(([name, callback]) => ({
    name: `Billing: ${name}`,
    callback,
    shouldCollapse: true,
  })),
);

const PhoneApp = () => <App services={services} />;

export default PhoneApp;
