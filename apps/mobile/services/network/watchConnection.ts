import NetInfo from '@react-native-community/netinfo';

/** Calls back whenever the device joins or leaves a network. */
export function watchConnection(baseUrl: string, onChange: () => void): () => void {
  // Left to its defaults, netinfo polls a Google host. The network service does the probing instead.
  NetInfo.configure({ reachabilityUrl: `${baseUrl}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(onChange);
}
