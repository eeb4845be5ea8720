import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import { CATEGORY_ICONS } from '@/constants/icons';
import { describeSavedConversion } from '@/domain/saved/describeSavedConversion';
import { getConversionRequest, type SavedConversion } from '@/domain/saved/savedConversion';
import { useDeleteConversion } from '@/hooks/useDeleteConversion';
import { loadConversion } from '@/stores/converterSlice';
import { useAppDispatch } from '@/stores/hooks';

import { SwipeToDelete } from './SwipeToDelete';
import { ListRow } from '../ui/ListRow';

interface SavedRowProps {
  conversion: SavedConversion;
  onSwipeActiveChange: (isActive: boolean) => void;
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

export const SavedRow = memo(function SavedRow({
  conversion,
  onSwipeActiveChange,
}: SavedRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const deleteRow = useDeleteConversion(conversion);

  function openInConvert(): void {
    dispatch(loadConversion(getConversionRequest(conversion)));
    navigation.navigate('Tabs', { screen: 'Convert' });
  }

  function openRenameDialog(): void {
    navigation.navigate('RenameConversion', { id: conversion.id, label: conversion.label });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'rename') openRenameDialog();
    if (nativeEvent.actionName === 'delete') deleteRow();
  }

  return (
    <SwipeToDelete onDelete={deleteRow} onSwipeActiveChange={onSwipeActiveChange}>
      <ListRow
        icon={CATEGORY_ICONS[conversion.categoryId]}
        title={conversion.label}
        subtitle={describeSavedConversion(conversion)}
        accessibilityHint="Opens in Convert"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={openInConvert}
        onLongPress={openRenameDialog}
      />
    </SwipeToDelete>
  );
});
