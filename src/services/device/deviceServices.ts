/** Storage backed by the Keychain or the Android Keystore. Keys match `[\w.-]+`. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface CrashReporter {
  setClientId(clientId: string | undefined): void;
  /** Sends the error's name, message and stack. The message must hold no code, PIN or token. */
  reportError(error: Error): void;
}

export interface UpiLauncher {
  /**
   * Opens a `upi://pay` URL. Resolves with the payment app's raw response, or with null when there
   * is none, which is always so on iOS. Rejects when no installed app handles the URL.
   */
  launchPayment(url: string): Promise<string | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharer {
  shareFile(file: SharedFile): Promise<void>;
}

export interface OrientationLock {
  lockOrientation(orientation: 'portrait' | 'landscape'): Promise<void>;
}

export interface AppSwitcherGuard {
  /** Keeps the screen's content out of the app switcher's snapshots. */
  hideContent(): Promise<void>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface DeviceServices {
  apiUrl: string;
  /** Identifies this phone in the client's list of signed-in devices. */
  deviceName: string;
  secureStore: SecureStore;
  crashReporter: CrashReporter;
  upiLauncher: UpiLauncher;
  fileSharer: FileSharer;
  orientationLock: OrientationLock;
  appSwitcherGuard: AppSwitcherGuard;
}

let installedServices: DeviceServices | undefined;

export function installDeviceServices(services: DeviceServices): void {
  installedServices = services;
}

export function getDeviceServices(): DeviceServices {
  if (!installedServices) {
    throw new Error('getDeviceServices() was called before installDeviceServices()');
  }
  return installedServices;
}
