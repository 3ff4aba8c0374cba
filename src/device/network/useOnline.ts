import {useNetworkState} from 'expo-network';

/** As the system reports it: no host is asked. True until it has reported. */
export function useOnline(): boolean {
  return useNetworkState().isConnected !== false;
}
