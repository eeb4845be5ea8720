import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

/** A centered hint or credit below a list. */
export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: SPACING.md, textAlign: 'center' },
});
