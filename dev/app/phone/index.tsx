import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/App';
import { createPhoneServices } from '@/services/device/phoneServices';
import { disableNetworkProbe } from '@/services/realtime/networkProbe';

import { consoleCrashReporter } from '../consoleCrashReporter';
import { StandInUpiApp, standInUpiLauncher } from '../StandInUpiApp';

// The dev server runs on the machine that serves this bundle.
const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
const apiUrl = `http://${host}:${Constants.expoConfig?.extra?.serverPort}`;

disableNetworkProbe();
const services = {
  ...createPhoneServices(apiUrl, consoleCrashReporter),
  upiLauncher: standInUpiLauncher,
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <StandInUpiApp />
  </>
));
