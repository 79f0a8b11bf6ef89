import { APP_VERSION } from '@/config/appVersion';
import { clientQuery } from '@/hooks/queries/client';
import { configureApi } from '@/services/api/client';
import { installDeviceServices, type DeviceServices } from '@/services/device/deviceServices';
import { createRequestFailureReporter } from '@/services/device/requestFailureReporter';
import { startFocusTracking } from '@/services/query/appFocus';
import { queryClient } from '@/services/query/queryClient';
import { onStorageWriteFailure } from '@/services/storage/records';
import { startAutoLock } from '@/stores/autoLock';
import { recordDataUsage } from '@/stores/dataUsage';
import { startQueryPersistence } from '@/stores/queryPersistence';
import { startRealtime } from '@/stores/realtime';
import { onClientChange } from '@/stores/session';
import { restoreSession } from '@/stores/signIn';
import { pushToast } from '@/stores/toasts';

/** Connects the stores and the API client to the device. Returns the function that undoes it. */
export function connectServices(services: DeviceServices): () => void {
  const { apiUrl, crashReporter, appSwitcherGuard, orientationLock } = services;
  installDeviceServices(services);

  configureApi({
    baseUrl: apiUrl,
    onRequestFailure: createRequestFailureReporter(crashReporter),
    onBytesTransferred: recordDataUsage,
  });
  appSwitcherGuard.hideContent().catch(crashReporter.reportError);
  orientationLock.lockOrientation('portrait').catch(crashReporter.reportError);

  const stopFunctions = [
    startQueryPersistence(APP_VERSION),
    startFocusTracking(),
    startAutoLock(),
    startRealtime(apiUrl),
    onClientChange((clientId) => crashReporter.setClientId(clientId ?? undefined)),
    onStorageWriteFailure(() =>
      pushToast({ tone: 'error', message: 'That was not saved. Free some space on your phone.' }),
    ),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

export async function resumeSavedSession(): Promise<void> {
  // If the session has ended on the server, this finds out before the client has typed the PIN.
  if (await restoreSession()) void queryClient.prefetchQuery({ ...clientQuery, staleTime: 0 });
}
