import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useStorageRecovery } from '@/hooks/useStorageRecovery';
import { useAppSelector } from '@/stores/hooks';
import { selectStorageFault, type StorageFault } from '@/stores/storageStatusSlice';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

const FAULT_TEXTS: Record<StorageFault, { title: string; message: string }> = {
  unreadable: {
    title: "Can't read your saved data",
    message: 'Saving is paused to protect it. Starting fresh keeps a backup.',
  },
  'newer-version': {
    title: 'Arcmile needs an update',
    message: 'A newer version saved your data, so saving is paused. Starting fresh keeps a backup.',
  },
  'write-failed': {
    title: "Your changes aren't saved",
    message: 'Your phone may be out of space. Free some up, then try again.',
  },
};

export function StorageBanner(): ReactElement | null {
  const fault = useAppSelector(selectStorageFault);
  const { isRecovering, retryRead, retryWrites, startFresh } = useStorageRecovery();
  // The banner would push the focused field under the keyboard.
  const isKeyboardOpen = useKeyboardHeight() > 0;
  if (fault === null || isKeyboardOpen) return null;

  const isReadFault = fault !== 'write-failed';
  return (
    <Card style={styles.banner}>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Notice icon="warning" {...FAULT_TEXTS[fault]}>
          <ButtonRow>
            <Button
              label="Try again"
              disabled={isRecovering}
              onPress={isReadFault ? retryRead : retryWrites}
            />
            {isReadFault && (
              <Button
                label="Start fresh"
                variant="secondary"
                disabled={isRecovering}
                onPress={startFresh}
              />
            )}
          </ButtonRow>
        </Notice>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  // At a large font scale, an uncapped banner would fill the screen.
  banner: {
    maxHeight: '35%',
    overflow: 'hidden',
    marginHorizontal: SCREEN_GUTTER,
    marginBottom: SPACING.md,
    padding: 0,
  },
  content: { padding: SPACING.lg },
});
