import { fireEventAsync, screen } from '@testing-library/react-native';

import { enterText, pressButton, pressOption } from './interactions';
import { advanceTimersBy } from './renderApp';

export const getValueField = () => screen.getByLabelText('Value');
export const queryResult = () => screen.queryByLabelText(/^Result: /);
export const enterValue = (text: string) => enterText('Value', text);
export const openUnitPicker = (side: 'from' | 'to') => pressButton(new RegExp(`^Convert ${side} `));

export async function chooseUnit(side: 'from' | 'to', unitName: string) {
  await openUnitPicker(side);
  enterText('Search units', unitName);
  await fireEventAsync.press(screen.getAllByRole('radio', { name: unitName })[0]);
  await advanceTimersBy(0);
}

export async function chooseUnitPair(
  categoryName: string,
  fromUnitName: string,
  toUnitName: string,
) {
  await pressOption(categoryName);
  await chooseUnit('from', fromUnitName);
  await chooseUnit('to', toUnitName);
}
