import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter, Dimensions } from 'react-native';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

/** Puts the device in its default state: a 390 × 844 window with the app in the foreground. */
export function resetDevice() {
  setWindowSize({ width: 390, height: 844 });
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export function setWindowSize(size: { width: number; height: number; fontScale?: number }) {
  const dimensions = { scale: 3, fontScale: 1, ...size };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

export async function changeAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

async function emitKeyboardEvents(transition: 'Show' | 'Hide', height: number) {
  const window = Dimensions.get('window');
  const endCoordinates = {
    screenX: 0,
    screenY: window.height - height,
    width: window.width,
    height,
  };
  await act(async () => {
    DeviceEventEmitter.emit(`keyboardWill${transition}`, { endCoordinates });
    DeviceEventEmitter.emit(`keyboardDid${transition}`, { endCoordinates });
  });
}

export const openKeyboard = (height = 300) => emitKeyboardEvents('Show', height);
export const closeKeyboard = () => emitKeyboardEvents('Hide', 0);
