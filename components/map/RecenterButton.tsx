import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/constants/theme';

import { IconButton } from '../ui/IconButton';

interface RecenterButtonProps {
  isFollowing: boolean;
  /** The distance from the bottom of the screen to the top of the card. */
  bottomInset: number;
  onPress: () => void;
}

export function RecenterButton({
  isFollowing,
  bottomInset,
  onPress,
}: RecenterButtonProps): ReactElement {
  return (
    <IconButton
      label="Recenter"
      aria-selected={isFollowing}
      variant="floating"
      icon={isFollowing ? 'navigate' : 'navigate-outline'}
      iconColor={isFollowing ? 'positionMarker' : 'text'}
      onPress={onPress}
      style={[styles.button, { bottom: bottomInset + SPACING.md }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SCREEN_GUTTER },
});
