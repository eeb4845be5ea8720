import { once } from 'node:events';
import { createServer } from 'node:http';

import { createFakeNetworkMonitor } from '@/dev/network/fakeNetworkMonitor';

import { createPhotonProvider } from './photonProvider';
import { sendPlaceRequest } from './sendPlaceRequest';

const HOUSE = { osm_type: 'W', osm_id: 9_000_000_002, street: 'Rua Augusta', city: 'Lisbon' };
const server = createServer();

const createFeature = (properties, coordinates = [-9.14, 38.72]) => ({
  properties,
  geometry: { type: 'Point', coordinates },
});

/** Sends `request` and resolves once the loopback server has received it. */
async function startRequest(request = { kind: 'search', query: 'Lisbon' }) {
  const controller = new AbortController();
  const services = {
    placeProvider: createPhotonProvider(`http://127.0.0.1:${server.address().port}/photon/`),
    networkMonitor: createFakeNetworkMonitor(),
  };
  const resultPromise = sendPlaceRequest(services, request, controller.signal);
  const [{ url }, serverResponse] = await once(server, 'request');
  return { url, serverResponse, resultPromise, controller };
}

async function receiveResponse(statusCode, body, request?) {
  const { url, serverResponse, resultPromise } = await startRequest(request);
  serverResponse.writeHead(statusCode, { Connection: 'close' }).end(body);
  return { url, result: await resultPromise };
}

const receiveFeatures = (features, request?) =>
  receiveResponse(200, JSON.stringify({ features }), request);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test('maps a feature to a place', async () => {
  const city = { osm_type: 'N', osm_id: 1, name: 'Lisbon', country: 'Portugal' };

  const { result } = await receiveFeatures([createFeature(city)]);

  expect(result).toEqual({
    status: 'ok',
    places: [
      { providerId: 'node1', name: 'Lisbon', addressLine: 'Portugal', lat: 38.72, lon: -9.14 },
    ],
  });
});

test.each(['B&B &lat=1', 'Pier #39?', '100% C++', '東京タワー', 'القاهرة'])(
  'sends the query %s as text, without a position',
  async (query) => {
    const { url } = await receiveFeatures([], { kind: 'search', query });

    const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
    expect(pathname).toBe('/photon/api');
    expect(Object.fromEntries(searchParams)).toEqual({ q: query, limit: '15' });
  },
);

test('sends a reverse lookup in decimal notation', async () => {
  const { url } = await receiveFeatures([], { kind: 'reverse', point: { lat: 1e-7, lon: -9.14 } });

  expect(url).toBe('/photon/reverse?lat=0.000000&lon=-9.140000');
});

test('tolerates missing properties and omits features without a valid point', async () => {
  const { result } = await receiveFeatures([
    createFeature({ postcode: '1000-001', name: 7 }),
    createFeature(undefined),
    createFeature({ name: 'Out of range' }, [0, 91]),
    { properties: { name: 'No geometry' } },
    null,
  ]);

  expect(result.places).toMatchObject([
    { providerId: '', name: '1000-001' },
    { name: 'Unnamed place' },
  ]);
});

test('omits duplicates but keeps addresses that share an ID', async () => {
  const features = ['3', '5', '3'].map((housenumber) => createFeature({ ...HOUSE, housenumber }));

  const { result } = await receiveFeatures(features);

  expect(result.places).toMatchObject([
    { providerId: 'way9000000002', name: 'Rua Augusta 3' },
    { providerId: 'way9000000002', name: 'Rua Augusta 5' },
  ]);
});

test.each([
  [200, '{"features":[]}', 'empty'],
  [400, '{"message":"Unknown parameter"}', 'unavailable'],
  [429, 'Too Many Requests', 'busy'],
  [500, '{"features":[]}', 'unavailable'],
  [200, '<html>Sign in to Wi-Fi</html>', 'unavailable'],
  [200, 'null', 'unavailable'],
  [200, '{"features":[{}]}', 'unavailable'],
])('maps status %i with the body %s to %s', async (statusCode, body, expectedReason) => {
  const { result } = await receiveResponse(statusCode, body);

  expect(result).toMatchObject({ status: 'error', reason: expectedReason });
});

test('maps a dropped connection to unavailable', async () => {
  const { serverResponse, resultPromise } = await startRequest();

  serverResponse.write('{"features":[', () => serverResponse.destroy());

  await expect(resultPromise).resolves.toMatchObject({ reason: 'unavailable' });
});

test('a stalled body times out after 8 s and closes the connection', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const { serverResponse, resultPromise } = await startRequest();
  serverResponse.write('{"features":[');
  await fetchSpy.mock.results[0].value;

  jest.advanceTimersByTime(8_000);
  await once(serverResponse, 'close');

  await expect(resultPromise).resolves.toMatchObject({ reason: 'timeout' });
});

test('an aborted request closes the connection', async () => {
  const { serverResponse, resultPromise, controller } = await startRequest();

  controller.abort();
  await once(serverResponse, 'close');

  await expect(resultPromise).resolves.toMatchObject({ status: 'error' });
});
