import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useCursorInsertion } from '@/hooks/useCursorInsertion';
import { swapUnits } from '@/stores/converterSlice';
import { useAppDispatch } from '@/stores/hooks';

import { ConversionDetails } from './ConversionDetails';
import { ExtraKeys } from './ExtraKeys';
import { InputAmbiguity } from './InputAmbiguity';
import { ClearButton, SignButton } from './InputButtons';
import { CopyResultButton, ExactnessTag, ResultValue } from './Result';
import { SaveButton } from './SaveButton';
import { UnitButton } from './UnitButton';
import { ValueField } from './ValueField';
import { Card } from '../ui/Card';
import { SwapButton } from '../ui/SwapButton';

/** Above this font scale, a neighbor would break the unit name or the rate in mid-word. */
const MAX_INLINE_FONT_SCALE = 1.2;

/**
 * Lays out the converter. Each part subscribes to the store by itself, so a keystroke re-renders
 * only the parts whose text changes.
 */
export function ConverterCard({ onInputFocus }: { onInputFocus: () => void }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { recordSelection, insertAtCursor } = useCursorInsertion();
  const [isInputFocused, setIsInputFocused] = useState(false);
  const isFooterStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;

  return (
    <Card>
      <View style={[styles.row, styles.sourceUnitRow]}>
        <UnitButton side="from" />
        <ClearButton />
      </View>
      <View style={[styles.row, styles.valueRow]}>
        <SignButton />
        <ValueField
          onFocus={() => {
            setIsInputFocused(true);
            onInputFocus();
          }}
          onBlur={() => setIsInputFocused(false)}
          onSelectionChange={recordSelection}
        />
      </View>
      <InputAmbiguity />
      <View style={[styles.row, styles.dividerRow]}>
        <View style={styles.divider} />
        {isInputFocused && <ExtraKeys onInsert={insertAtCursor} />}
        <SwapButton label="Swap units" onSwap={() => dispatch(swapUnits())} />
      </View>
      <View style={styles.row}>
        <UnitButton side="to" />
        {!isFooterStacked && <ExactnessTag />}
      </View>
      <View style={[styles.row, styles.valueRow]}>
        <ResultValue />
        <CopyResultButton />
      </View>
      <View style={[styles.footer, isFooterStacked ? styles.column : styles.row]}>
        {isFooterStacked && <ExactnessTag />}
        <ConversionDetails />
        <SaveButton />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { alignItems: 'flex-start', gap: SPACING.sm },
  footer: { marginTop: SPACING.xs },
  sourceUnitRow: { justifyContent: 'space-between', marginTop: -SPACING.xs },
  valueRow: { minHeight: 52 },
  dividerRow: { marginVertical: -2 },
  divider: { flex: 1, height: 1, backgroundColor: colors.border },
}));
