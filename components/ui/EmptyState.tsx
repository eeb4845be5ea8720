import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button for the next action. */
  children?: ReactNode;
}

/** An empty or error state, centered in the free space of its parent. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size="large" />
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
