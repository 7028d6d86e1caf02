import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../services/services.ts';

export function createNativeNetwork(): Network {
  // NetInfo would probe a third party's server. A failed sync already shows whether ours can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS sends no network event to a suspended app, so the state can be stale on resume.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return { subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)) };
}
