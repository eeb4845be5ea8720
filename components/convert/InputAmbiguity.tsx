import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { findThousandsAmbiguity } from '@/domain/units';
import { selectInputText } from '@/stores/converterSelectors';
import { setInputText } from '@/stores/converterSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';

import { ThousandsHint } from '../ui/ThousandsHint';

export function InputAmbiguity(): ReactElement | null {
  const dispatch = useAppDispatch();
  const ambiguity = useAppSelector(
    (state) => findThousandsAmbiguity(selectInputText(state)),
    shallowEqual,
  );
  if (ambiguity === null) return null;
  return <ThousandsHint {...ambiguity} onChangeText={(text) => dispatch(setInputText(text))} />;
}
