import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FONT_FAMILIES, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useOpenGeoTool } from '@/hooks/useOpenGeoTool';
import { GEO_TOOL_IDS, type GeoToolId, setLookupPoint } from '@/stores/geoToolsSlice';
import { useAppSelector, useAppStore } from '@/stores/hooks';
import { selectPoint, selectPointEntry } from '@/stores/pointsSlice';

import { DestinationHint } from './DestinationHint';
import { GEO_TOOLS } from './geoTools';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { SectionHeader } from '../ui/SectionHeader';
import { Touchable } from '../ui/Touchable';

/** In points, at the default font scale. */
const MIN_TILE_WIDTH = 72;

/** Each tile opens its tool with the point of the Coordinates tab. */
export function GeoToolTiles(): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const openGeoTool = useOpenGeoTool();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  function openTile(toolId: GeoToolId): void {
    const point = selectPoint(store.getState(), 'coordinates');
    const { origin } = selectPointEntry(store.getState(), 'coordinates');
    if (toolId === 'reverse') store.dispatch(setLookupPoint(point));
    openGeoTool({ toolId, point, origin });
  }

  return (
    <>
      <SectionHeader title="Geo Tools" accessory={<TilesHint />} />
      <View style={styles.tiles}>
        {GEO_TOOL_IDS.map((toolId) => {
          const { label, icon } = GEO_TOOLS[toolId];
          return (
            <Touchable
              key={toolId}
              aria-label={label}
              onPress={() => openTile(toolId)}
              style={[styles.tile, { flexBasis }]}
            >
              <IconTile icon={icon} />
              <AppText variant="caption" style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

function TilesHint(): ReactElement | null {
  const styles = useStyles();
  const point = useAppSelector((state) => selectPoint(state, 'coordinates'));
  return point && <DestinationHint point={point} style={styles.hint} />;
}

const useStyles = createThemedStyles((colors) => ({
  hint: { maxWidth: '45%', textAlign: 'right' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.list,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  label: { fontFamily: FONT_FAMILIES.semibold },
}));
