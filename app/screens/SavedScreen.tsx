import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { TabHeader } from '@/components/layout/TabHeader';
import { SavedList } from '@/components/saved/SavedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useIsTabSelected } from '@/hooks/useIsTabSelected';
import { useAppSelector } from '@/stores/hooks';
import { selectSavedConversions } from '@/stores/savedConversionsSlice';

import type { TabParamList } from '../navigation/routes';

export function SavedScreen({
  navigation,
}: BottomTabScreenProps<TabParamList, 'Saved'>): ReactElement {
  const conversions = useAppSelector(selectSavedConversions);
  const isTabSelected = useIsTabSelected();
  return (
    <ScreenContainer>
      <TabHeader title="Saved" />
      {conversions.length > 0 ? (
        // Remounting measures the rows that changed while the tab was hidden, and shows the newest.
        isTabSelected && <SavedList conversions={conversions} />
      ) : (
        <ScreenScrollView screenKind="tab">
          <EmptyState
            icon="bookmark-outline"
            title="Save a conversion to reuse it"
            message="Tap Save under any result and it will be waiting here."
          >
            <Button
              label="Go to Convert"
              icon="swap-horizontal"
              onPress={() => navigation.navigate('Convert')}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
    </ScreenContainer>
  );
}
