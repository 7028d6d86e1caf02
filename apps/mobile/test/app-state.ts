import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Reports `appState` to each current subscriber of the preset's `AppState` mock. */
export async function setAppState(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter((_call, index) => {
    const result = results[index];
    return result?.type === 'return' && jest.mocked(result.value.remove).mock.calls.length === 0;
  });
  Reflect.set(AppState, 'currentState', appState);
  await act(() => subscribedCalls.forEach(([, listener]) => listener(appState)));
}
