import { AppState, type AppStateStatus } from 'react-native';

export interface FakeAppState {
  changeState(state: AppStateStatus): void;
  emitFocus(): void;
}

/** Takes over React Native's `AppState`, starting in the `active` state. */
export function installFakeAppState(): FakeAppState {
  const listeners = new Map<(state: AppStateStatus) => void, string>();
  Object.assign(AppState, { currentState: 'active' });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.set(listener, eventName);
    return { remove: () => listeners.delete(listener) };
  });

  function emit(eventName: string, state: AppStateStatus): void {
    for (const [listener, name] of listeners) if (name === eventName) listener(state);
  }

  return {
    emitFocus: () => emit('focus', 'active'),
    changeState(state) {
      Object.assign(AppState, { currentState: state });
      emit('change', state);
    },
  };
}
