import { BackHandler } from 'react-native';

/** Makes the Escape key act as Android's Back button, which react-native-web does not implement. */
export function emulateBackButton(): void {
  BackHandler.addEventListener = (_eventName, onBackPress) => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Escape') onBackPress(event);
    }
    document.addEventListener('keydown', handleKeyDown);
    return { remove: () => document.removeEventListener('keydown', handleKeyDown) };
  };
}
