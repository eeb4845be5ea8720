import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { usePointInput } from '@/hooks/usePointInput';
import type { ToolPointId } from '@/stores/pointsSlice';

import { qualifyLabel } from '../coordinates/fieldTexts';
import { FormatPicker } from '../coordinates/FormatPicker';
import { PointFields } from '../coordinates/PointFields';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

/** The compact point input of Geo Tools. */
export function PointCard({ pointId }: { pointId: ToolPointId }): ReactElement {
  const input = usePointInput(pointId);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          Point {pointId}
        </AppText>
        <FormatPicker
          label={qualifyLabel(pointId, 'Format')}
          value={input.draft.format}
          onChange={input.changeFormat}
        />
        <View style={styles.actions}>
          <IconButton
            icon={input.isLocating ? 'close' : 'navigate-outline'}
            iconColor="text"
            label={`${input.isLocating ? 'Cancel locating' : 'Use my location for'} point ${pointId}`}
            onPress={input.toggleLocating}
          />
          <IconButton
            icon="clipboard-outline"
            iconColor="text"
            label={`Paste point ${pointId}`}
            onPress={input.pastePoint}
          />
        </View>
      </View>
      <PointFields input={input} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.sm,
  },
  title: { flexGrow: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
