import NetInfo from '@react-native-community/netinfo';

/** Points NetInfo's probe, which by default goes to a Google host, at our own server. */
export function configureReachability(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
}
