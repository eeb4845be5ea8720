import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { Text } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { type ConvertedValue, groupDigits } from '@/domain/units';
import { selectRelatedValues } from '@/stores/converterSelectors';
import { useAppSelector } from '@/stores/hooks';

const RelatedValuesContext = createContext<ConvertedValue[] | null>(null);

/** One store subscription for all rows costs less on each keystroke than one in each row. */
export function RelatedValuesProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <RelatedValuesContext value={useAppSelector(selectRelatedValues)}>
      {children}
    </RelatedValuesContext>
  );
}

/** The only part of a row that a keystroke re-renders, so it is a bare `Text`. */
export function RelatedValue({ unitId }: { unitId: string }): ReactElement {
  const styles = useStyles();
  const value = useContext(RelatedValuesContext)?.find((candidate) => candidate.unitId === unitId);
  return <Text style={styles.value}>{value ? groupDigits(value.formattedValue) : '–'}</Text>;
}

const useStyles = createThemedStyles((colors) => ({
  value: {
    ...TEXT_VARIANTS.label,
    marginLeft: 'auto',
    color: colors.text,
    fontVariant: ['tabular-nums'],
  },
}));
