import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { DeviceLocation } from '@/hooks/useLocation';

import { PositionReadout } from './PositionReadout';
import { ApproximateNotice } from '../location/ApproximateNotice';
import { LocationNotice } from '../location/LocationNotice';
import { Skeleton } from '../ui/Skeleton';
import { Tag } from '../ui/Tag';

const FALLBACK_HINT = 'Press and hold the map to drop a pin.';

/** The card content for each location state. */
export function PositionPanel({ location }: { location: DeviceLocation }): ReactElement {
  const styles = useStyles();
  const { state, position } = location;
  const locationNotice = <LocationNotice location={location} fallbackHint={FALLBACK_HINT} />;
  if (!position) return state.status === 'locating' ? <ReadoutSkeleton /> : locationNotice;

  const hasApproximateNotice =
    position.accuracyLevel === 'approximate' && state.status !== 'failed';
  const hasNotice =
    hasApproximateNotice || state.status === 'failed' || state.status === 'timed-out';
  return (
    <>
      {hasNotice && (
        <View style={styles.notice}>
          {hasApproximateNotice ? <ApproximateNotice /> : locationNotice}
        </View>
      )}
      <PositionReadout position={position} />
    </>
  );
}

function ReadoutSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-busy style={styles.skeleton}>
      <View style={styles.skeletonRow}>
        <Tag label="Finding your position…" icon="locate" />
      </View>
      <Skeleton width="85%" height={30} />
      <View style={styles.skeletonRow}>
        <Skeleton width="30%" height={36} />
        <Skeleton width="40%" height={36} />
      </View>
      <Skeleton width="100%" height={48} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { paddingBottom: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.border },
  skeleton: { gap: SPACING.sm },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: MIN_TOUCH_TARGET,
  },
}));
