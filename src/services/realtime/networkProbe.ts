import NetInfo from '@react-native-community/netinfo';

/**
 * Stops NetInfo from polling a Google host: the socket's heartbeat already shows whether the server
 * is reachable. Configuring drops NetInfo's listeners, so call it before anything subscribes.
 */
export function disableNetworkProbe(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}
