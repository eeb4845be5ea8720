import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toggleSign } from '@/domain/units';
import { useInputEditor } from '@/hooks/useInputEditor';
import { selectCategory, selectInputText, selectInvalidReason } from '@/stores/converterSelectors';
import { setInputText } from '@/stores/converterSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/**
 * Replaces the minus key that the iOS decimal pad lacks. It also appears for a negative value that
 * was carried into a category without negatives, where one tap corrects it.
 */
export function SignButton(): ReactElement | null {
  const editInput = useInputEditor();
  const isVisible = useAppSelector(
    (state) => selectCategory(state).allowsNegative || selectInvalidReason(state) === 'negative',
  );
  if (!isVisible) return null;
  return (
    <Button
      label="±"
      aria-label="Change sign"
      variant="secondary"
      shape="pill"
      onPress={() => editInput(toggleSign)}
      style={styles.signButton}
    />
  );
}

export function ClearButton(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isInputEmpty = useAppSelector((state) => selectInputText(state) === '');
  if (isInputEmpty) return null;
  return (
    <IconButton
      icon="close-circle"
      label="Clear value"
      onPress={() => dispatch(setInputText(''))}
    />
  );
}

const styles = StyleSheet.create({
  signButton: { paddingHorizontal: 0 },
});
