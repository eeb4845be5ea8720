import { hasRegionPanned } from './coordinates';

function createRegion(latitude, longitude, span) {
  return { latitude, longitude, latitudeDelta: span, longitudeDelta: span };
}

test.each([
  ['a drag north', true, createRegion(10.2, 20, 2)],
  ['a drag west', true, createRegion(10, 19.8, 2)],
  ['a zoom followed by a drag', true, createRegion(10, 21, 1)],
  ['a zoom in about the center', false, createRegion(10, 20, 1)],
  ['a zoom in about a corner', false, createRegion(10.5, 20.5, 1)],
  ['a zoom out about a corner', false, createRegion(9, 19, 4)],
  ['finger drift before a pinch', false, createRegion(10.02, 20.02, 2)],
])('hasRegionPanned for %s is %s', (_, expected, endRegion) => {
  expect(hasRegionPanned(createRegion(10, 20, 2), endRegion)).toBe(expected);
});

test.each([
  ['an Android drag', true, { ...createRegion(0, -179.5, 2), longitudeDelta: -358 }],
  ['an Android zoom', false, { ...createRegion(0, -179.5, 8), longitudeDelta: -352 }],
  ['an iOS zoom', false, createRegion(0, 180.5, 8)],
])('hasRegionPanned for %s across the antimeridian is %s', (_, expected, endRegion) => {
  expect(hasRegionPanned(createRegion(0, 178.5, 2), endRegion)).toBe(expected);
});
