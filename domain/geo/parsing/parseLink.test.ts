import { parseCoordinates } from './parseCoordinates';
import { measureErrorM } from '../testing/properties';

test.each([
  'geo:48.8584,2.2945?z=15',
  'geo:48.8584,2.2945,35;crs=WGS84;u=10',
  'geo:0,0?q=48.8584,2.2945(Gate 2, Eiffel Tower)',
  'geo:48.8584,2.2945?q=Eiffel+Tower',
  'https://www.google.com/maps/@48.8584,2.2945,17z',
  'google.com/maps/%4048.8584%2C2.2945%2C17z',
  '@48.8584,2.2945,17z',
  'https://www.google.com/maps/place/Eiffel/@48.86,2.28,15z/data=!4m6!8m2!3d48.8584!4d2.2945!16s',
  "https://www.google.com/maps/place/48%C2%B051'30.24%22N+2%C2%B017'40.2%22E/@48.86,2.28,15z",
  'https://www.google.com/maps/search/48.8584,+2.2945?entry=tts',
  'https://www.google.com/maps/search/?api=1&amp;query=48.8584%2C2.2945',
  'https://maps.google.com/?ll=48.86,2.28&q=loc:48.8584,2.2945',
  'https://maps.google.com/?q=48.8584, 2.2945',
  'Eiffel Tower\nhttps://maps.apple.com/?q=Eiffel%20Tower&ll=48.8584,2.2945.',
  'https://www.openstreetmap.org/#map=17/48.8584/2.2945',
  'https://www.openstreetmap.org/?mlon=2.2945&mlat=48.8584#map=12/48.86/2.28',
  'https://www.bing.com/maps?cp=48.8584~2.2945&lvl=16',
  'https://yandex.com/maps/?ll=2.2945%2C48.8584&z=16',
  'https://yandex.com/maps/?ll=2.28,48.86&whatshere%5Bpoint%5D=2.2945,48.8584',
  'https://www.bing.com/maps?cp=48.86~2.28&sp=point.48.8584_2.2945_Eiffel',
  'https://example.com/map?lng=2.2945&lat=48.8584',
])('finds the Eiffel Tower in %j', (link) => {
  expect(measureErrorM(parseCoordinates(link), { lat: 48.8584, lon: 2.2945 })).toBeLessThan(0.001);
});

test.each(['geo:10,20', 'https://maps.google.com/?q=10,20'])(
  'the comma in %j is a separator',
  (link) => {
    expect(parseCoordinates(link)).toEqual({ status: 'ok', point: { lat: 10, lon: 20 } });
  },
);

test.each([
  'https://maps.apple.com/?ll=40.2,-111.6&q=24/7',
  'https://www.google.com/maps/place/50+E+20+N/@40.2,-111.6,17z',
  'geo:40.2,-111.6?q=7+11',
])('the numeric name in %j is not a point', (link) => {
  expect(parseCoordinates(link)).toEqual({ status: 'ok', point: { lat: 40.2, lon: -111.6 } });
});

test('offers both axis orders for an unknown service', () => {
  expect(parseCoordinates('https://example.com/map?center=2.2945,48.8584')).toEqual({
    status: 'ambiguous',
    candidates: [
      { lat: 2.2945, lon: 48.8584 },
      { lat: 48.8584, lon: 2.2945 },
    ],
  });
});

test.each([
  'https://www.google.com/maps/dir/1.5,-2.5/3.5,4.5/@2,1,7z',
  'https://www.openstreetmap.org/directions?route=1.5,-2.5;3.5,4.5#map=7/2.0/1.0',
])('offers each stop of the route %j', (link) => {
  expect(parseCoordinates(link)).toEqual({
    status: 'ambiguous',
    candidates: [
      { lat: 1.5, lon: -2.5 },
      { lat: 3.5, lon: 4.5 },
    ],
  });
});

test.each([
  ['https://maps.app.goo.gl/a1B2c3', 'link-without-coordinates'],
  ['geo:0,0?q=10+Downing+Street', 'link-without-coordinates'],
  ['geo:10,20;crs=moon-2011', 'link-without-coordinates'],
  ['geo:48,85,2,29', 'link-without-coordinates'],
  ['https://www.google.com/maps/dir/Paris/Lyon/@47.3,3.5,7z', 'link-without-coordinates'],
  ['https://maps.google.com/?q=91,0&ll=1,2', 'latitude-out-of-range'],
  ['https://maps.google.com/?q=48.8584%2', 'malformed-link'],
])('rejects the link %j as %s', (link, reason) => {
  expect(parseCoordinates(link)).toEqual({ status: 'invalid', reason });
});
