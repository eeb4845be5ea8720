import type { IconName } from '@/constants/icons';
import type { PlaceErrorReason } from '@/services/places/placeProvider';

export type FailureTexts = Record<
  PlaceErrorReason,
  { icon: IconName; title: string; message: string }
>;

export const SEARCH_FAILURE_TEXTS: FailureTexts = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'No connection',
    message: 'Search needs the internet. Your favorites and every converter still work.',
  },
  timeout: {
    icon: 'hourglass-outline',
    title: 'Search timed out',
    message: 'The answer took too long. Check your signal and try again.',
  },
  busy: {
    icon: 'time-outline',
    title: 'Search busy, try again shortly',
    message: 'The search service has too many requests right now.',
  },
  unavailable: {
    icon: 'alert-circle-outline',
    title: 'Search is unavailable',
    message: "The search service isn't answering properly. Try again in a moment.",
  },
  empty: {
    icon: 'search-outline',
    title: 'No places found',
    message: 'Check the spelling, or try a nearby town or landmark.',
  },
};

export const ADDRESS_FAILURE_TEXTS: FailureTexts = {
  ...SEARCH_FAILURE_TEXTS,
  offline: {
    ...SEARCH_FAILURE_TEXTS.offline,
    message: 'Address lookup needs the internet. The other tools still work.',
  },
  empty: {
    icon: 'trail-sign-outline',
    title: 'No address found here',
    message: 'Try a point closer to a road or a building.',
  },
};
