import type { CrashReporter } from '@/services/device/deviceServices';

export const consoleCrashReporter: CrashReporter = {
  setClientId: () => undefined,
  reportError: (error) => console.info('Crash report:', error),
};
