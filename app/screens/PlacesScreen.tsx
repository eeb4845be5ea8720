import { type ReactElement, useEffect, useRef } from 'react';
import type { ScrollView, TextInput } from 'react-native';

import { KeyboardCollapsible } from '@/components/layout/KeyboardCollapsible';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { TabHeader } from '@/components/layout/TabHeader';
import { SearchContent } from '@/components/places/SearchContent';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SearchField } from '@/components/ui/SearchField';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';

/** The height of the header, the field and an error state with Retry, at the default font scale. */
const HEADER_AND_ERROR_HEIGHT = 400;

export function PlacesScreen(): ReactElement {
  const search = usePlaceSearch();
  const fieldRef = useRef<TextInput>(null);
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [search.input.kind, search.resultsQuery]);

  function startNewSearch(): void {
    search.changeText('');
    fieldRef.current?.focus();
  }

  return (
    <ScreenContainer>
      <KeyboardCollapsible requiredHeight={HEADER_AND_ERROR_HEIGHT}>
        <TabHeader title="Places" />
      </KeyboardCollapsible>
      <SearchField
        ref={fieldRef}
        label="Search places and addresses"
        value={search.text}
        onChangeText={search.changeText}
        onFocus={search.endTypingSession}
        onSubmitEditing={search.submitText}
      />
      <ScreenScrollView ref={scrollViewRef} screenKind="tab">
        <SearchContent search={search} onNewSearch={startNewSearch} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
