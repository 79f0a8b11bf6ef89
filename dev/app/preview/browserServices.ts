import Constants from 'expo-constants';

import type { DeviceServices, SharedFile } from '@/services/device/deviceServices';

import { consoleCrashReporter } from '../consoleCrashReporter';
import { standInUpiLauncher } from '../StandInUpiApp';

const serverPort =
  new URLSearchParams(location.search).get('serverPort') ?? Constants.expoConfig?.extra?.serverPort;

async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stand-ins for what a browser lacks. */
export const browserServices: DeviceServices = {
  apiUrl: `http://${location.hostname}:${serverPort}`,
  deviceName: 'Browser preview',
  secureStore: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  },
  crashReporter: consoleCrashReporter,
  upiLauncher: standInUpiLauncher,
  fileSharer: { shareFile: downloadFile },
  orientationLock: { lockOrientation: async () => undefined },
  appSwitcherGuard: { hideContent: async () => undefined },
};
