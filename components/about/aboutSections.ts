import type { IconName } from '@/constants/icons';

interface AboutSection {
  title: string;
  rows: { icon: IconName; title: string; subtitle: string }[];
}

export const ABOUT_SECTIONS: readonly AboutSection[] = [
  {
    title: 'How results are rounded',
    rows: [
      {
        icon: 'calculator-outline',
        title: 'Once, to 10 significant digits',
        subtitle:
          'Every step before that uses exact fractions. A tie goes to the even digit. “Exact” means nothing was rounded.',
      },
    ],
  },
  {
    title: 'Earth models',
    rows: [
      {
        icon: 'grid-outline',
        title: 'Coordinates, UTM and antipode',
        subtitle: 'The WGS84 ellipsoid, as used by GPS.',
      },
      {
        icon: 'globe-outline',
        title: 'Distance, bearing and random points',
        subtitle:
          'A sphere of radius 6,371,008.8 m. Distances can differ from the ellipsoid by up to 0.6%.',
      },
    ],
  },
  {
    title: 'What leaves your phone',
    rows: [
      {
        icon: 'search-outline',
        title: 'Searches and address lookups',
        subtitle:
          'The place search service gets the text you search for, and the coordinates of any pin you drop or point you look up. A search never includes your position.',
      },
      {
        icon: 'map-outline',
        title: 'Map views',
        subtitle:
          'Google Maps draws the map, so Google sees the area you view, which starts at your position, and collects usage data.',
      },
      {
        icon: 'lock-closed-outline',
        title: 'Nothing else',
        subtitle:
          "There is no account. Saved conversions, favorites and recent searches stay on your phone and in your phone's own backups.",
      },
    ],
  },
];
