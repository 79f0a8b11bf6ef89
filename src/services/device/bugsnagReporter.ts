import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './deviceServices';

const BUGSNAG_URL = 'https://notify.bugsnag.com';
// DNS, TCP, TLS and the request are four round trips, or 2 s on a weak signal.
const PROBE_TIMEOUT_MS = 5000;

// A session token, a PIN hash, and anything as long as a PIN or a code.
const SECRET_PATTERN = /eyJ[\w.-]+|\$2[aby]\$[\w$./]+|\b\d{4,6}\b/g;

function removePrivateData(event: Event): void {
  event.device.id = undefined;
  // Before sign-in, Bugsnag puts its own device ID here.
  event.setUser(Bugsnag.getUser().id);
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(SECRET_PATTERN, '[removed]');
  }
}

/** Any HTTP answer counts, whatever its status. */
async function isReachable(url: string): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    await fetch(url, { method: 'HEAD', signal: controller.signal });
    return true;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** Starts Bugsnag, which then also catches unhandled errors. Without `apiKey` nothing is sent. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { setClientId: () => undefined, reportError: () => undefined };

  Bugsnag.start({
    apiKey,
    logger: null,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    // Bugsnag has no option to drop a report that it cannot deliver; it would queue it on disk.
    onError: [removePrivateData, () => isReachable(BUGSNAG_URL)],
  });
  return {
    setClientId: (clientId) => Bugsnag.setUser(clientId),
    reportError: (error) => Bugsnag.notify(error),
  };
}
