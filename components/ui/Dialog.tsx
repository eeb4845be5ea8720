import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Card } from './Card';

/** The content of a transparent modal: a card centered in the space above the keyboard. */
export function Dialog({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <KeyboardAvoidingView aria-modal behavior="padding" style={[styles.backdrop, { paddingTop }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Card variant="floating" style={styles.card}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {children}
        </Card>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  card: { gap: SPACING.md },
}));
