import { modelName } from 'expo-device';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import type { CrashReporter, DeviceServices, SharedFile } from './deviceServices';

const MAX_DEVICE_NAME_LENGTH = 60;
// Keeps the session out of backups and off other devices.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const ORIENTATION_LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
};

const upiExtrasSchema = z.object({ response: z.string() });

async function launchPayment(url: string): Promise<string | null> {
  if (Platform.OS === 'ios') {
    await Linking.openURL(url);
    return null;
  }
  const { extra } = await startActivityAsync('android.intent.action.VIEW', { data: url });
  return upiExtrasSchema.safeParse(extra).data?.response ?? null;
}

async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

async function hideContent(): Promise<void> {
  // Android has plugins/withHiddenRecents.js instead, and does not link this module.
  if (Platform.OS !== 'ios') return;
  const { enableAppSwitcherProtectionAsync } = await import('expo-screen-capture');
  await enableAppSwitcherProtectionAsync(1);
}

export function createPhoneServices(apiUrl: string, crashReporter: CrashReporter): DeviceServices {
  return {
    apiUrl,
    crashReporter,
    deviceName: (modelName || 'Phone').slice(0, MAX_DEVICE_NAME_LENGTH),
    secureStore: {
      getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      deleteItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    upiLauncher: { launchPayment },
    fileSharer: { shareFile },
    orientationLock: {
      lockOrientation: (orientation) => lockAsync(ORIENTATION_LOCKS[orientation]),
    },
    appSwitcherGuard: { hideContent },
  };
}
