import { useRef } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';

import { selectInputText } from '@/stores/converterSelectors';
import { useAppStore } from '@/stores/hooks';

import { useInputEditor } from './useInputEditor';

interface CursorInsertion {
  recordSelection: (event: TextInputSelectionChangeEvent) => void;
  insertAtCursor: (insertedText: string) => void;
}

/** Lets an on-screen key type into Convert's input like a key of the system keyboard. */
export function useCursorInsertion(): CursorInsertion {
  const store = useAppStore();
  const editInput = useInputEditor();
  const lastSelection = useRef({ inputText: '', start: 0, end: 0 });

  return {
    recordSelection(event) {
      const inputText = selectInputText(store.getState());
      lastSelection.current = { inputText, ...event.nativeEvent.selection };
    },
    insertAtCursor(insertedText) {
      const { inputText, start, end } = lastSelection.current;
      // An edit made by the app may send no selection event, which leaves the indexes stale.
      editInput((text) =>
        text === inputText
          ? text.slice(0, start) + insertedText + text.slice(end)
          : text + insertedText,
      );
    },
  };
}
