import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';

import { NoUnitsMatch } from '@/components/convert/NoUnitsMatch';
import { UnitList } from '@/components/convert/UnitList';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { searchUnits, type Unit } from '@/domain/units';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { selectCategory, selectUnit } from '@/stores/converterSelectors';
import { setCategory, setUnit } from '@/stores/converterSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';

import type { RootStackParamList } from '../navigation/routes';

export function UnitPickerScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'UnitPicker'>): ReactElement {
  const { side } = route.params;
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const category = useAppSelector(selectCategory);
  const selectedUnit = useAppSelector((state) => selectUnit(state, side));
  const [query, setQuery] = useState('');
  const units = searchUnits(query, category.id);

  const chooseUnit = useCallback(
    (unit: Unit) => {
      dispatch(setCategory(unit.categoryId));
      dispatch(setUnit({ side, unitId: unit.id }));
      closeScreen();
    },
    [closeScreen, dispatch, side],
  );

  return (
    <ScreenContainer isModal>
      <ScreenHeader
        title={`Convert ${side}`}
        trailing={<IconButton icon="close" label="Close" variant="surface" onPress={closeScreen} />}
      />
      <SearchField label="Search units" value={query} onChangeText={setQuery} />
      {units.length > 0 ? (
        <UnitList
          category={category}
          query={query}
          units={units}
          selectedUnitId={selectedUnit.id}
          onChoose={chooseUnit}
        />
      ) : (
        <NoUnitsMatch
          category={category}
          query={query}
          onChoose={chooseUnit}
          onClearQuery={() => setQuery('')}
        />
      )}
    </ScreenContainer>
  );
}
