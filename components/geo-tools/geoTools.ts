import type { ComponentType } from 'react';

import type { IconName } from '@/constants/icons';
import type { GeoToolId } from '@/stores/geoToolsSlice';

import { AntipodeTool } from './AntipodeTool';
import { DistanceTool } from './DistanceTool';
import { RandomTool } from './RandomTool';
import { ReverseTool } from './ReverseTool';
import type { GeoToolProps } from './toolProps';

interface GeoTool {
  label: string;
  icon: IconName;
  Content: ComponentType<GeoToolProps>;
}

/** Each entry is a tile on Coordinates and a segment in Geo Tools, in `GEO_TOOL_IDS` order. */
export const GEO_TOOLS: Record<GeoToolId, GeoTool> = {
  reverse: { label: 'Reverse', icon: 'home-outline', Content: ReverseTool },
  antipode: { label: 'Antipode', icon: 'globe-outline', Content: AntipodeTool },
  distance: { label: 'Distance', icon: 'analytics-outline', Content: DistanceTool },
  random: { label: 'Random', icon: 'dice-outline', Content: RandomTool },
};
