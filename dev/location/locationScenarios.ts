import { calculateDestinationPoint } from '@/domain/geo';
import type { Fix } from '@/domain/location';
import type { LocationPermission } from '@/services/location/locationService';

export const LOCATION_SCENARIOS = [
  'precise',
  'moving',
  'imprecise',
  'approximate',
  'unknown-accuracy',
  'stale',
  'no-fix',
  'signal-lost',
  'watch-error',
  'denied',
  'denied-can-ask',
  'services-off',
] as const;

export type LocationScenario = (typeof LOCATION_SCENARIOS)[number];

interface ScenarioConfig {
  areServicesEnabled: boolean;
  /** The answers to successive prompts. Further requests leave the permission unchanged. */
  promptAnswers: readonly LocationPermission[];
  /** What watch number `watchIndex` reports `elapsedSeconds` after its start; null is nothing. */
  createUpdate: (elapsedSeconds: number, watchIndex: number) => Fix | Error | null;
}

const START_POINT = { lat: 48.8584, lon: 2.2945 };
const MOVING_SPEED_M_PER_S = 3;
const MOVING_BEARING_DEG = 65;
const CACHED_FIX_AGE_MS = 120_000;

export function createFix(overrides: Partial<Fix> = {}): Fix {
  return { ...START_POINT, accuracyM: 24, timestamp: Date.now(), ...overrides };
}

const DEFAULT_CONFIG: ScenarioConfig = {
  areServicesEnabled: true,
  promptAnswers: ['precise'],
  createUpdate: () => createFix(),
};

const CONFIG_OVERRIDES: Record<LocationScenario, Partial<ScenarioConfig>> = {
  precise: {},
  moving: {
    createUpdate: (elapsedSeconds) => {
      const distanceM = elapsedSeconds * MOVING_SPEED_M_PER_S;
      return createFix(calculateDestinationPoint(START_POINT, MOVING_BEARING_DEG, distanceM));
    },
  },
  imprecise: { createUpdate: () => createFix({ accuracyM: 240 }) },
  approximate: {
    promptAnswers: ['approximate'],
    createUpdate: () => createFix({ accuracyM: 3000 }),
  },
  'unknown-accuracy': { createUpdate: () => createFix({ accuracyM: null }) },
  stale: {
    createUpdate: (elapsedSeconds) =>
      elapsedSeconds === 0 ? createFix({ timestamp: Date.now() - CACHED_FIX_AGE_MS }) : null,
  },
  'no-fix': { createUpdate: () => null },
  'signal-lost': {
    createUpdate: (_elapsedSeconds, watchIndex) => (watchIndex === 0 ? createFix() : null),
  },
  'watch-error': {
    createUpdate: (elapsedSeconds) =>
      elapsedSeconds === 0 ? createFix() : new Error('The watch-error scenario ended the watch.'),
  },
  denied: { promptAnswers: ['blocked'] },
  'denied-can-ask': { promptAnswers: ['denied', 'precise'] },
  'services-off': { areServicesEnabled: false },
};

export function getScenarioConfig(scenario: LocationScenario): ScenarioConfig {
  return { ...DEFAULT_CONFIG, ...CONFIG_OVERRIDES[scenario] };
}
