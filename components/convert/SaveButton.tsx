import type { ReactElement } from 'react';

import { useToast } from '@/context/ToastContext';
import { createSavedConversion } from '@/domain/saved/savedConversion';
import { createId } from '@/services/createId';
import { selectConversionRequest, selectHasResult } from '@/stores/converterSelectors';
import { useAppSelector, useAppStore } from '@/stores/hooks';
import { saveConversion, selectIsCurrentConversionSaved } from '@/stores/savedConversionsSlice';
import { selectStorageFault } from '@/stores/storageStatusSlice';

import { Button } from '../ui/Button';

export function SaveButton(): ReactElement {
  const store = useAppStore();
  const { showToast } = useToast();
  const hasResult = useAppSelector(selectHasResult);
  const isSaved = useAppSelector(selectIsCurrentConversionSaved);

  function handlePress(): void {
    const request = selectConversionRequest(store.getState());
    const conversion = createSavedConversion(request, createId(), new Date().toISOString());
    store.dispatch(saveConversion(conversion));
    showToast(
      selectStorageFault(store.getState()) === null
        ? { message: 'Conversion saved', icon: 'bookmark' }
        : { message: 'Kept only until you close Arcmile', icon: 'warning-outline' },
    );
  }

  return (
    <Button
      label={isSaved ? 'Saved' : 'Save'}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      variant={isSaved ? 'accent' : 'secondary'}
      shape="pill"
      disabled={!hasResult}
      onPress={handlePress}
    />
  );
}
