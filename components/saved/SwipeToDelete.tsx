import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { Animated, PanResponder, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useAnimation } from '@/hooks/useAnimation';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** Both callbacks must keep their identity during a swipe, or the gesture's state resets. */
interface SwipeToDeleteProps {
  onDelete: () => void;
  onSwipeActiveChange: (isActive: boolean) => void;
}

const ACTIVATION_DISTANCE = 10;
const MIN_HORIZONTAL_RATIO = 2;
const DELETE_DISTANCE = 110;
const FLING_DISTANCE = 40;
const FLING_POINTS_PER_MS = 0.8;

/** A row that follows a leftward drag and slides out when released far or fast enough. */
export function SwipeToDelete({
  onDelete,
  onSwipeActiveChange,
  children,
}: PropsWithChildren<SwipeToDeleteProps>): ReactElement {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const [translateX, animateTo] = useAnimation(0);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
          -dx > ACTIVATION_DISTANCE && -dx > Math.abs(dy) * MIN_HORIZONTAL_RATIO,
        onPanResponderGrant: () => onSwipeActiveChange(true),
        onPanResponderMove: (_event, { dx }) => translateX.setValue(Math.min(dx, 0)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_event, { dx, vx }) => {
          onSwipeActiveChange(false);
          const isFling = -dx > FLING_DISTANCE && -vx > FLING_POINTS_PER_MS;
          if (isFling || -dx > DELETE_DISTANCE) animateTo(-windowWidth, onDelete);
          else animateTo(0);
        },
        onPanResponderTerminate: () => {
          onSwipeActiveChange(false);
          animateTo(0);
        },
      }),
    [animateTo, onDelete, onSwipeActiveChange, translateX, windowWidth],
  );

  // Deleting another row can unmount this one during its swipe, and then no release event follows.
  useEffect(() => () => onSwipeActiveChange(false), [onSwipeActiveChange]);

  // Hidden at rest, so that it does not show through the anti-aliased corners of the list.
  const opacity = translateX.interpolate({
    inputRange: [-1, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  return (
    <View>
      <Animated.View aria-hidden style={[styles.underlay, { opacity }]}>
        <Icon name="trash-outline" color="textInverse" />
        <AppText variant="label" color="textInverse">
          Delete
        </AppText>
      </Animated.View>
      <Animated.View {...panHandlers} style={[styles.content, { transform: [{ translateX }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  underlay: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.errorText,
  },
  content: { backgroundColor: colors.surface },
}));
