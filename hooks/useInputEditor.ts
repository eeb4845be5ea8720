import { selectInputText } from '@/stores/converterSelectors';
import { setInputText } from '@/stores/converterSlice';
import { useAppStore } from '@/stores/hooks';

/** Edits Convert's input from an event handler without re-rendering the caller on each keystroke. */
export function useInputEditor(): (editText: (inputText: string) => string) => void {
  const store = useAppStore();
  return (editText) => store.dispatch(setInputText(editText(selectInputText(store.getState()))));
}
