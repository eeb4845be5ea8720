import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldError';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { getLabelLength, MAX_LABEL_LENGTH } from '@/domain/saved/savedConversion';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useAppDispatch } from '@/stores/hooks';
import { renameConversion } from '@/stores/savedConversionsSlice';

import type { RootStackParamList } from '../navigation/routes';

export function RenameConversionScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'RenameConversion'>): ReactElement {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const [label, setLabel] = useState(route.params.label);
  const labelLength = getLabelLength(label);
  const isTooLong = labelLength > MAX_LABEL_LENGTH;
  const isValid = labelLength > 0 && !isTooLong;

  function submitLabel(): void {
    if (!isValid) return;
    const updatedAt = new Date().toISOString();
    dispatch(renameConversion({ id: route.params.id, label: label.trim(), updatedAt }));
    closeScreen();
  }

  return (
    <Dialog title="Rename conversion">
      <TextField
        autoFocus
        selectTextOnFocus
        label="Name"
        value={label}
        hasError={isTooLong}
        onChangeText={setLabel}
        onSubmitEditing={submitLabel}
        accessory={
          <AppText isTabular variant="caption" color="textSecondary" style={styles.counter}>
            {labelLength}/{MAX_LABEL_LENGTH}
          </AppText>
        }
      />
      {isTooLong && <FieldError message={`Use up to ${MAX_LABEL_LENGTH} characters`} />}
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={closeScreen} />
        <Button label="Rename" disabled={!isValid} onPress={submitLabel} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  counter: { paddingHorizontal: SPACING.md },
});
