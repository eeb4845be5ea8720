import type { ReactElement } from 'react';

import type { GeoPoint } from '@/domain/geo';
import { useAppSelector } from '@/stores/hooks';
import { selectDestinationId, selectWouldOverwrite } from '@/stores/pointsSlice';

import { AppText, type AppTextProps } from '../ui/AppText';

/** Says in advance which input of Geo Tools receives `point`. */
export function DestinationHint({
  point,
  style,
}: Pick<AppTextProps, 'style'> & { point: GeoPoint }): ReactElement {
  const pointId = useAppSelector((state) => selectDestinationId(state, point));
  const wouldOverwrite = useAppSelector((state) => selectWouldOverwrite(state, pointId, point));
  return (
    <AppText
      variant="caption"
      color={wouldOverwrite ? 'warningText' : 'textSecondary'}
      style={style}
    >
      {wouldOverwrite ? 'Replaces' : 'Opens as'} point {pointId}
    </AppText>
  );
}
