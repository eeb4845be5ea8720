import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/stores/hooks';
import { selectCoordinateFormat, setCoordinateFormat } from '@/stores/preferencesSlice';

import { FormatPicker } from '../coordinates/FormatPicker';

/** A `FormatPicker` bound to the stored preference. Memoized, since each fix renders its parent. */
export const PreferredFormatPicker = memo(function PreferredFormatPicker({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const dispatch = useAppDispatch();
  const format = useAppSelector(selectCoordinateFormat);
  return (
    <FormatPicker
      value={format}
      onChange={(newFormat) => dispatch(setCoordinateFormat(newFormat))}
      style={style}
    />
  );
});
