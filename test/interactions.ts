import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { advanceTimersBy, renderApp } from './renderApp';

/** Long enough for redux-persist, which serializes one field per timer tick. */
const WRITE_DELAY_MS = 50;

async function pressByRole(role: string, name: string | RegExp) {
  await fireEventAsync.press(screen.getByRole(role, { name }));
  await advanceTimersBy(0);
}

export const pressButton = (name: string | RegExp) => pressByRole('button', name);
export const pressTab = (name: string) => pressByRole('tab', name);
/** Presses a chip, a segment or a picker row. */
export const pressOption = (name: string | RegExp) => pressByRole('radio', name);

/** Delivers both presses before React renders, as a busy JavaScript thread does. */
export async function pressTwice(element: Parameters<typeof fireEvent.press>[0]) {
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await advanceTimersBy(0);
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export const performAccessibilityAction = (text: string, actionName: string) =>
  fireEventAsync(screen.getByText(text), 'accessibilityAction', { nativeEvent: { actionName } });

export const waitForWrites = () => advanceTimersBy(WRITE_DELAY_MS);

/** Unmounts the app and starts a new one, with a new store, from `options`. */
export async function restartApp(options: Parameters<typeof renderApp>[0]) {
  await waitForWrites();
  await screen.unmountAsync();
  return renderApp(options);
}
