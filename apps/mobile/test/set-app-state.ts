import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

export function setAppState(state: 'active' | 'inactive' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscriptions = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  AppState.currentState = state;
  act(() => subscriptions.forEach(([, listener]) => listener(state)));
}
