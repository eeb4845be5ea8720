import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Arcmile',
  slug: 'arcmile',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
