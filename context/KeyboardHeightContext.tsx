import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { Keyboard, Platform } from 'react-native';

// Android emits only the "did" events.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

export const KeyboardHeightContext = createContext(0);

/** Listens at the root, so a component that mounts under an open keyboard also gets its height. */
export function KeyboardHeightProvider({ children }: PropsWithChildren): ReactElement {
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, (event) => setKeyboardHeight(event.endCoordinates.height)),
      Keyboard.addListener(HIDE_EVENT, () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return <KeyboardHeightContext value={keyboardHeight}>{children}</KeyboardHeightContext>;
}
