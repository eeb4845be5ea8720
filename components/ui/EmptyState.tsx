import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { KeyboardCollapsible } from '../layout/KeyboardCollapsible';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button for the next action. */
  children?: ReactNode;
}

/** The height from the top of a header with a search field to the bottom of the button. */
const HEADER_TO_ACTION_HEIGHT = 390;

/** An empty or error state, centered in the free space of its parent. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <KeyboardCollapsible requiredHeight={HEADER_TO_ACTION_HEIGHT}>
        <IconTile icon={icon} size="large" />
      </KeyboardCollapsible>
      <View style={styles.texts}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="paragraph" color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  texts: { gap: SPACING.sm, maxWidth: 310 },
  title: { fontSize: 20, lineHeight: 26, textAlign: 'center' },
  message: { textAlign: 'center' },
});
