import { type ReactElement, useState } from 'react';
import { Animated } from 'react-native';

import { useAnimatedTarget } from '@/hooks/useAnimation';
import { useSystemActions } from '@/hooks/useSystemActions';

import { IconButton } from './IconButton';

/** A swap control that turns half a circle and plays a haptic on each press. */
export function SwapButton({ label, onSwap }: { label: string; onSwap: () => void }): ReactElement {
  const { playHaptic } = useSystemActions();
  const [pressCount, setPressCount] = useState(0);
  const rotate = useAnimatedTarget(pressCount).interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '180deg'],
  });

  function handlePress(): void {
    onSwap();
    playHaptic();
    setPressCount(pressCount + 1);
  }

  return (
    <Animated.View style={{ transform: [{ rotate }] }}>
      <IconButton icon="swap-vertical" label={label} variant="primary" onPress={handlePress} />
    </Animated.View>
  );
}
