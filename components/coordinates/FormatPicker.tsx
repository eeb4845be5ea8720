import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CoordinateFormat } from '@/domain/geo';

import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';

const FORMAT_OPTIONS: readonly SegmentOption<CoordinateFormat>[] = [
  { value: 'dd', label: 'DD' },
  { value: 'dms', label: 'DMS' },
  { value: 'utm', label: 'UTM' },
];

interface FormatPickerProps {
  label?: string;
  value: CoordinateFormat;
  onChange: (format: CoordinateFormat) => void;
  style?: StyleProp<ViewStyle>;
}

export function FormatPicker(props: FormatPickerProps): ReactElement {
  return <SegmentedControl label="Coordinate format" options={FORMAT_OPTIONS} {...props} />;
}
