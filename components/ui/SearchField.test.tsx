import { render, screen } from '@testing-library/react-native';

import { setWindowSize } from '@/test/deviceEvents';
import { advanceTimersBy } from '@/test/renderApp';

import { SearchField } from './SearchField';

test.each([
  [1, 'Search places and addresses'],
  [2, 'Search'],
])('at font scale %d the placeholder is %j', async (fontScale, expectedPlaceholder) => {
  setWindowSize({ width: 360, height: 640, fontScale });

  render(<SearchField label="Search places and addresses" value="" onChangeText={jest.fn()} />);
  await advanceTimersBy(0);

  expect(screen.getByPlaceholderText(expectedPlaceholder)).toBeVisible();
});
