import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';

interface SystemActions {
  /** Copies `text`, with a haptic and the "Copied" toast. */
  copyText: (text: string) => void;
  /** Passes the clipboard's text to `onText`. */
  pasteText: (onText: (text: string) => void) => void;
  shareText: (text: string) => void;
  openAppSettings: () => void;
  openLocationSettings: () => void;
  openWebPage: (url: string) => void;
  playHaptic: () => void;
}

/** `SystemService` calls for event handlers. Each failure is reported to the user in a toast. */
export function useSystemActions(): SystemActions {
  const { systemService } = useServices();
  const { showToast } = useToast();

  return useMemo(() => {
    function reportFailure(operation: Promise<void>, message: string): void {
      operation.catch((error: unknown) => {
        console.warn('SystemService call failed.', error);
        showToast({ message, icon: 'alert-circle-outline' });
      });
    }

    function playHaptic(): void {
      // A device without haptics rejects the call, which does not affect the user's action.
      systemService
        .playLightHaptic()
        .catch((error: unknown) => console.warn('playLightHaptic failed.', error));
    }

    async function copyWithFeedback(text: string): Promise<void> {
      const isCopied = await systemService.writeClipboardText(text);
      if (!isCopied) throw new Error('writeClipboardText resolved to false.');
      playHaptic();
      showToast({ message: 'Copied', icon: 'checkmark-circle' });
    }

    return {
      copyText: (text) => reportFailure(copyWithFeedback(text), "Couldn't copy"),
      pasteText: (onText) =>
        reportFailure(systemService.readClipboardText().then(onText), "Couldn't paste"),
      shareText: (text) => reportFailure(systemService.shareText(text), "Couldn't share"),
      openAppSettings: () =>
        reportFailure(systemService.openAppSettings(), "Couldn't open settings"),
      openLocationSettings: () =>
        reportFailure(systemService.openLocationSettings(), "Couldn't open settings"),
      openWebPage: (url) => reportFailure(systemService.openWebPage(url), "Couldn't open the page"),
      playHaptic,
    };
  }, [systemService, showToast]);
}
