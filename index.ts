import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { z } from 'zod';

import { App } from '@/App';
import { startCrashReporter } from '@/services/device/bugsnagReporter';
import { createPhoneServices } from '@/services/device/phoneServices';
import { disableNetworkProbe } from '@/services/realtime/networkProbe';

const { apiUrl, bugsnagApiKey } = z
  .object({ apiUrl: z.string(), bugsnagApiKey: z.string().optional() })
  .parse(Constants.expoConfig?.extra);

// Bugsnag subscribes to NetInfo, so the probe is disabled first.
disableNetworkProbe();
const services = createPhoneServices(apiUrl, startCrashReporter(bugsnagApiKey));

registerRootComponent(() => createElement(App, { services }));
