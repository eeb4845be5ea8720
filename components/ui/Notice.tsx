import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** The content of a banner: what happened and what to do next. It goes inside a `Card`. */
export function Notice({
  icon,
  tone = 'warning',
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.notice}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText variant="paragraph" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md },
  summary: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
