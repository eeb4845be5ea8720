import { renderAsync, screen } from '@testing-library/react-native';

import { createMapCanvasProps } from '@/test/mapCanvas';

import { BlankMapCanvas } from './BlankMapCanvas';

// react-native-maps is not mocked here, so importing it would throw.
test('shows "Map unavailable" without loading the native map', async () => {
  await renderAsync(<BlankMapCanvas {...createMapCanvasProps()} />);

  expect(screen.getByText('Map unavailable')).toBeVisible();
});
