import type { ReactElement } from 'react';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { toggleSign } from '@/domain/units';
import { useInputEditor } from '@/hooks/useInputEditor';
import { selectCategory, selectInputText, selectInvalidReason } from '@/stores/converterSelectors';
import { setInputText } from '@/stores/converterSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

/**
 * Replaces the minus key that the iOS decimal pad lacks. It also appears for a negative value that
 * was carried into a category without negatives, where one tap corrects it.
 */
export function SignButton(): ReactElement | null {
  const styles = useStyles();
  const editInput = useInputEditor();
  const isVisible = useAppSelector(
    (state) => selectCategory(state).allowsNegative || selectInvalidReason(state) === 'negative',
  );
  if (!isVisible) return null;
  return (
    <Touchable
      aria-label="Change sign"
      onPress={() => editInput(toggleSign)}
      style={styles.signButton}
    >
      <AppText variant="suffix" allowFontScaling={false}>
        ±
      </AppText>
    </Touchable>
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

const useStyles = createThemedStyles((colors) => ({
  signButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
