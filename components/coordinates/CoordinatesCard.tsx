import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { usePointInput } from '@/hooks/usePointInput';

import { ClearPointsButton } from './ClearPointsButton';
import { FormatPicker } from './FormatPicker';
import { PointFields } from './PointFields';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';

/** The point input of the Coordinates tab. */
export function CoordinatesCard(): ReactElement {
  const input = usePointInput('coordinates');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <FormatPicker
          value={input.draft.format}
          onChange={input.changeFormat}
          style={styles.formatPicker}
        />
        <ClearPointsButton pointIds={[input.pointId]} variant="muted" />
      </View>
      <PointFields input={input} />
      <ButtonRow>
        <Button
          label={input.isLocating ? 'Cancel locating' : 'Use my location'}
          icon={input.isLocating ? 'close' : 'navigate-outline'}
          variant="secondary"
          onPress={input.toggleLocating}
        />
        <Button
          label="Paste"
          icon="clipboard-outline"
          variant="secondary"
          onPress={input.pastePoint}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  formatPicker: { flex: 1 },
});
