import type { ReactElement } from 'react';

import { KeyButton } from '../ui/KeyButton';

const KEYS = [
  { text: '/', accessibilityLabel: 'Fraction slash' },
  { text: 'e', accessibilityLabel: 'Exponent' },
  { text: 'e-', accessibilityLabel: 'Negative exponent' },
];

/** The keys that the decimal pad lacks for values such as 5/16 and 1e-9. */
export function ExtraKeys({ onInsert }: { onInsert: (text: string) => void }): ReactElement[] {
  return KEYS.map(({ text, accessibilityLabel }) => (
    <KeyButton
      key={text}
      label={text}
      aria-label={accessibilityLabel}
      onPress={() => onInsert(text)}
    />
  ));
}
