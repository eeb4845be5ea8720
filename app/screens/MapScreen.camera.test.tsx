import { act, screen } from '@testing-library/react-native';

import { setWindowSize } from '@/test/deviceEvents';
import { pressButton, pressTab } from '@/test/interactions';
import { dropPin, measureMapCard, renderMap } from '@/test/map';
import { getMapCanvasProps } from '@/test/mapCanvas';

const START_POINT = { lat: 48.8584, lon: 2.2945 };
const NEXT_POINT = { lat: 48.86, lon: 2.3 };
const PIN_POINT = { lat: 48.85, lon: 2.29 };

const getCameraTarget = () => getMapCanvasProps().cameraTarget;
const getRecenterButton = () => screen.getByRole('button', { name: 'Recenter' });

/** Returns the circle's diameter at the target zoom, from Web Mercator's ground resolution. */
function calculateCircleDiameter() {
  const { center, zoom } = getCameraTarget()!;
  const metresPerPoint = (156_543.034 * Math.cos((center.lat * Math.PI) / 180)) / 2 ** zoom!;
  return (2 * getMapCanvasProps().position!.accuracyM!) / metresPerPoint;
}

async function zoomMap(zoom: number) {
  await act(async () => getMapCanvasProps().onCameraChange?.({ center: NEXT_POINT, zoom }));
}

async function dragMap() {
  await act(async () => getMapCanvasProps().onUserPan?.());
  await zoomMap(12);
}

async function renderMeasuredMap(scenario?: Parameters<typeof renderMap>[0]) {
  const services = await renderMap(scenario);
  await measureMapCard();
  return services;
}

test.each([
  { lat: 0, lon: 0, accuracyM: 3 },
  { lat: 48, lon: 2, accuracyM: 240 },
  { lat: 80, lon: 15, accuracyM: 5000 },
  { lat: -17, lon: 179.999, accuracyM: 5000 },
])(
  'fits the first fix %j above its own card, not the skeleton',
  async ({ accuracyM, ...center }) => {
    setWindowSize({ width: 360, height: 640 });
    const { emitFix } = await renderMap('no-fix');
    await measureMapCard(100);

    await emitFix({ ...center, accuracyM });
    await measureMapCard(400);

    const { padding } = getMapCanvasProps();
    expect(getCameraTarget()?.center).toEqual(center);
    expect(padding.bottom).toBe(488);
    expect(calculateCircleDiameter()).toBeLessThan(640 - padding.top - padding.bottom);
    expect(calculateCircleDiameter()).toBeGreaterThan(20);
  },
);

test('follows a fix without setting the zoom', async () => {
  const { emitFix } = await renderMeasuredMap();

  await emitFix({ ...NEXT_POINT, accuracyM: 5 });

  expect(getCameraTarget()).toEqual({ center: NEXT_POINT });
  expect(getRecenterButton()).toBeSelected();
});

describe.each(['stale', 'imprecise'] as const)(
  'a precise fix after a first fix that is %s',
  (scenario) => {
    test('is fitted again', async () => {
      const { emitFix } = await renderMeasuredMap(scenario);

      await emitFix({ ...NEXT_POINT, accuracyM: 3 });
      await measureMapCard();

      expect(getCameraTarget()).toEqual({ center: NEXT_POINT, zoom: 19 });
    });

    test('keeps a zoom that the user chose', async () => {
      const { emitFix } = await renderMeasuredMap(scenario);
      await zoomMap(10);

      await emitFix(NEXT_POINT);
      await measureMapCard();

      expect(getCameraTarget()).toEqual({ center: NEXT_POINT });
    });
  },
);

describe('a card that grows', () => {
  test('fits the circle again', async () => {
    setWindowSize({ width: 360, height: 640 });
    await renderMeasuredMap();

    await measureMapCard(400);

    const { padding } = getMapCanvasProps();
    expect(calculateCircleDiameter()).toBeLessThan(640 - padding.top - padding.bottom);
  });

  test('keeps a zoom that the user chose', async () => {
    await renderMeasuredMap();
    await zoomMap(10);
    const previousTarget = getCameraTarget();

    await measureMapCard(400);

    expect(getCameraTarget()).toBe(previousTarget);
  });
});

describe('a dropped pin', () => {
  test('stays centered at the current zoom while fixes arrive', async () => {
    const { emitFix } = await renderMeasuredMap();

    await dropPin(PIN_POINT);
    await measureMapCard(400);
    await emitFix(NEXT_POINT);

    expect(getCameraTarget()).toEqual({ center: PIN_POINT });
    expect(getRecenterButton()).not.toBeSelected();
  });

  test('resumes following when it is removed', async () => {
    await renderMeasuredMap();
    await dropPin(PIN_POINT);
    await measureMapCard(400);

    await pressButton('Remove pin');
    await measureMapCard();

    expect(getCameraTarget()).toEqual({ center: START_POINT });
  });

  test('does not resume following that a drag stopped', async () => {
    await renderMeasuredMap();
    await dragMap();
    await dropPin(PIN_POINT);

    await pressButton('Remove pin');
    await measureMapCard();

    expect(getCameraTarget()).toEqual({ center: PIN_POINT });
  });
});

test('stops following after a drag', async () => {
  const { emitFix } = await renderMeasuredMap();

  await dragMap();
  await emitFix(NEXT_POINT);

  expect(getCameraTarget()).toBeNull();
  expect(getRecenterButton()).not.toBeSelected();
});

test('does not move to the first fix after a drag', async () => {
  const { emitFix } = await renderMap('no-fix');
  await dragMap();

  await emitFix();
  await measureMapCard();

  expect(getCameraTarget()).toBeNull();
});

test('Recenter fits the circle and follows again', async () => {
  await renderMeasuredMap();
  const firstZoom = getCameraTarget()?.zoom;
  await dragMap();

  await pressButton('Recenter');

  expect(getCameraTarget()).toEqual({ center: START_POINT, zoom: firstZoom });
  expect(getRecenterButton()).toBeSelected();
});

test('restores the camera after a tab switch', async () => {
  await renderMeasuredMap();
  await dragMap();

  await pressTab('Convert');
  await pressTab('Map');

  expect(getMapCanvasProps().initialCamera).toEqual({ center: NEXT_POINT, zoom: 12 });
  expect(getCameraTarget()).toBeNull();
});
