import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { KeyButton } from './KeyButton';
import { Tag } from './Tag';

interface ThousandsHintProps {
  decimalText: string;
  thousandsText: string;
  onChangeText: (text: string) => void;
}

/** Says how a number such as "1,000" was read, and offers the other reading. */
export function ThousandsHint({
  decimalText,
  thousandsText,
  onChangeText,
}: ThousandsHintProps): ReactElement {
  const message = `Read as ${decimalText}`;
  useAnnouncement(message);
  return (
    <View style={styles.hint}>
      <Tag label={message} icon="information-circle" tone="warning" />
      <KeyButton label={`Use ${thousandsText}`} onPress={() => onChangeText(thousandsText)} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
