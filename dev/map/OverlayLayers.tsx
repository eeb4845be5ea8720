import type { ReactElement } from 'react';
import { Circle, G as Group, Path } from 'react-native-svg';

import { convertToWorldLength } from '@/domain/map';
import type { PinOverlay, PositionOverlay } from '@/services/map/mapCanvas';

import { MARKER_SHADOW_COLOR } from './previewColors';
import { projectToScreen, type ScreenProjection } from './screenProjection';

/** 30 by 40 points, with the tip at the origin. */
const PIN_PATH = 'M0 0C-5 -7 -15 -16 -15 -25A15 15 0 0 1 15 -25C15 -16 5 -7 0 0Z';

interface LayerProps {
  projection: ScreenProjection;
  outlineColor: string;
}

export function PositionLayer({
  position,
  projection,
  outlineColor,
}: LayerProps & { position: PositionOverlay }): ReactElement {
  const { point, accuracyM, markerColor, circleFillColor } = position;
  const center = projectToScreen(point, projection);
  return (
    <Group transform={`translate(${center.x} ${center.y})`}>
      {accuracyM !== null && (
        <Circle
          testID="accuracy-circle"
          r={convertToWorldLength(accuracyM, point.lat) * projection.worldSize}
          fill={circleFillColor}
          stroke={markerColor}
          strokeOpacity={0.65}
          strokeWidth={1.5}
        />
      )}
      <Circle cy={1.5} r={14} fill={MARKER_SHADOW_COLOR} />
      <Circle cy={1} r={12.5} fill={MARKER_SHADOW_COLOR} />
      <Circle
        testID="position-marker"
        r={10}
        fill={markerColor}
        stroke={outlineColor}
        strokeWidth={3.5}
      />
    </Group>
  );
}

export function PinLayer({
  pins,
  projection,
  outlineColor,
}: LayerProps & { pins: PinOverlay }): ReactElement[] {
  const shapeProps = {
    testID: 'map-pin',
    fill: pins.color,
    stroke: outlineColor,
    strokeWidth: 1.5,
  };
  return pins.points.map((point, index) => {
    const anchor = projectToScreen(point, projection);
    return pins.shape === 'dot' ? (
      <Circle key={index} cx={anchor.x} cy={anchor.y} r={4.5} {...shapeProps} />
    ) : (
      <Group key={index} transform={`translate(${anchor.x} ${anchor.y})`}>
        <Path d={PIN_PATH} strokeLinejoin="round" {...shapeProps} />
        <Circle cy={-25} r={5} fill={outlineColor} />
      </Group>
    );
  });
}
