import type { ComponentProps, ReactElement } from 'react';

import { useUndoablePointChange } from '@/hooks/useUndoablePointChange';
import { useAppSelector } from '@/stores/hooks';
import { clearPoints, type PointId, selectHasInput } from '@/stores/pointsSlice';

import { IconButton } from '../ui/IconButton';

interface ClearPointsButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  pointIds: readonly PointId[];
}

export function ClearPointsButton({ pointIds, variant }: ClearPointsButtonProps): ReactElement {
  const dispatchWithUndo = useUndoablePointChange();
  const hasInput = useAppSelector((state) => selectHasInput(state, pointIds));
  const noun = pointIds.length === 1 ? 'point' : 'points';
  return (
    <IconButton
      icon="trash-outline"
      label={`Clear ${noun}`}
      variant={variant}
      disabled={!hasInput}
      onPress={() =>
        dispatchWithUndo(clearPoints(pointIds), pointIds, {
          message: `Cleared ${noun}`,
          icon: 'trash-outline',
        })
      }
    />
  );
}
