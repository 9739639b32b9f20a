import NetInfo from '@react-native-community/netinfo';
import type { Signal } from './types';

export function watchOnline(): Signal {
  // By default netinfo probes a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let online = true;
  const listeners = new Set<() => void>();
  NetInfo.addEventListener(({ isConnected }) => {
    online = isConnected !== false;
    listeners.forEach((listener) => listener());
  });
  return {
    get: () => online,
    subscribe: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
  };
}
