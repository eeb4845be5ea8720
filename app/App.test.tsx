import { renderAsync, screen } from '@testing-library/react-native';

import { createMemoryStorage } from '@/dev/storage/memoryStorage';
import { enterValue, queryResult } from '@/test/converter';
import { changeAppState } from '@/test/deviceEvents';
import { advanceTimersBy, createTestServices, renderApp } from '@/test/renderApp';
import { decodeStoredValue, STORAGE_V1 } from '@/test/storedData';

import { App } from './App';

test('opens on Convert with the stored state', async () => {
  const services = { ...createTestServices(), storage: createMemoryStorage(STORAGE_V1) };

  await renderAsync(<App services={services} />);
  await advanceTimersBy(0);

  expect(queryResult()).toHaveTextContent('7.2 °F');
});

test('shows no default state while stored data is loading', async () => {
  const storage = { ...createMemoryStorage(), getItem: () => new Promise(jest.fn()) };

  await renderApp({ storage });
  await advanceTimersBy(10_000);

  expect(screen.queryByLabelText('Value')).toBeNull();
});

test('flushes pending writes when it leaves the foreground', async () => {
  const { storage } = await renderApp();
  enterValue('42');

  await changeAppState('background');

  expect(decodeStoredValue(await storage.getItem('arcmile:lastState')).inputText).toBe('42');
});
