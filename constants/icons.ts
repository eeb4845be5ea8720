import type Ionicons from '@expo/vector-icons/Ionicons';

import type { CategoryId } from '@/domain/units';

export type IconName = keyof typeof Ionicons.glyphMap;

export const CATEGORY_ICONS: Record<CategoryId, IconName> = {
  length: 'resize-outline',
  weight: 'barbell-outline',
  area: 'scan-outline',
  volume: 'cube-outline',
  cooking: 'restaurant-outline',
  temperature: 'thermometer-outline',
  speed: 'speedometer-outline',
  time: 'time-outline',
  data: 'server-outline',
  pressure: 'contract-outline',
  energy: 'flash-outline',
  'fuel-economy': 'car-outline',
};
