import type { Entity, HouseholdView, LogType } from '@household-care/core/model';
import { amountIn, type Weight } from '@household-care/core/records';
import type { IconName } from '@/components/ui';
import { currentFormat, i18n } from '@/i18n';

export const LOG_ICONS: Record<LogType, IconName> = {
  note: 'create-outline',
  symptom: 'thermometer-outline',
  'medication-dose': 'medkit-outline',
  'vet-visit': 'business-outline',
  weight: 'scale-outline',
  watering: 'water-outline',
  repot: 'flower-outline',
  photo: 'camera-outline',
};

export const weightText = (weight: Weight) =>
  `${currentFormat().number(amountIn(weight, weight.unit))} ${weight.unit}`;

export function attemptTitle(view: HouseholdView, { outcome, routineId, dose }: Entity<'attempt'>) {
  const title = view.get('routine', routineId)?.title ?? '';
  return [i18n.t(`household:feed.attempt.${outcome}`, { title }), dose].filter(Boolean).join(' · ');
}
