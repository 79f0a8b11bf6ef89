import NetInfo from '@react-native-community/netinfo';

/**
 * Points NetInfo's reachability check at our server, in place of a Google host. Configuring drops
 * NetInfo's listeners, so call it before anything subscribes, Bugsnag included.
 */
export function configureNetworkProbe(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
}
