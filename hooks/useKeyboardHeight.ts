import { useContext } from 'react';

import { KeyboardHeightContext } from '@/context/KeyboardHeightContext';

/** The height of the on-screen keyboard, or 0 while it is closed. */
export function useKeyboardHeight(): number {
  return useContext(KeyboardHeightContext);
}
