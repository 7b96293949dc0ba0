import type { RoutineType } from '@household-care/core/model';
import type { IconName } from '@/components/ui';

export const routineIcons: Record<RoutineType, IconName> = {
  feed: 'restaurant-outline',
  water: 'water-outline',
  'soil-check': 'leaf-outline',
  medicate: 'medkit-outline',
  groom: 'brush-outline',
  clean: 'sparkles-outline',
  other: 'heart-outline',
};
