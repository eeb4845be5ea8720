import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FONT_FAMILIES, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { GeoPoint } from '@/domain/geo';
import { useOpenGeoTool } from '@/hooks/useOpenGeoTool';
import { GEO_TOOL_IDS, type GeoToolId, setLookupPoint } from '@/stores/geoToolsSlice';
import { useAppDispatch } from '@/stores/hooks';
import type { PointOrigin } from '@/stores/pointsSlice';

import { DestinationHint } from './DestinationHint';
import { GEO_TOOLS } from './geoTools';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { SectionHeader } from '../ui/SectionHeader';
import { Touchable } from '../ui/Touchable';

/** In points, at the default font scale. */
const MIN_TILE_WIDTH = 72;

interface GeoToolTilesProps {
  /** Passed to the tool that is opened. */
  point: GeoPoint | null;
  origin?: PointOrigin;
}

export function GeoToolTiles({ point, origin }: GeoToolTilesProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const openGeoTool = useOpenGeoTool();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  function openTile(toolId: GeoToolId): void {
    if (toolId === 'reverse') dispatch(setLookupPoint(point));
    openGeoTool({ toolId, point, origin });
  }

  return (
    <>
      <SectionHeader
        title="Geo Tools"
        accessory={point && <DestinationHint point={point} style={styles.hint} />}
      />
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
