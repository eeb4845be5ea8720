import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { Text } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { selectRelatedValueTexts } from '@/stores/converterSelectors';
import { useAppSelector } from '@/stores/hooks';

const ValueTextsContext = createContext<ReadonlyMap<string, string>>(new Map());

/** One store subscription for all rows costs less on each keystroke than one in each row. */
export function RelatedValuesProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <ValueTextsContext value={useAppSelector(selectRelatedValueTexts)}>
      {children}
    </ValueTextsContext>
  );
}

/** The only part of a row that a keystroke re-renders, so it is a bare `Text`. */
export function RelatedValue({ unitId }: { unitId: string }): ReactElement {
  const styles = useStyles();
  const valueText = useContext(ValueTextsContext).get(unitId);
  return <Text style={styles.value}>{valueText ?? '–'}</Text>;
}

const useStyles = createThemedStyles((colors) => ({
  value: {
    ...TEXT_VARIANTS.label,
    marginLeft: 'auto',
    color: colors.text,
    fontVariant: ['tabular-nums'],
  },
}));
