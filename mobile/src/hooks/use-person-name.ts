import type { HouseholdView } from '@household-care/core/model';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/i18n';
import { useFromView } from './use-household';

export const personName = (view: HouseholdView, personId: string) =>
  view.get('person', personId)?.displayName ?? i18n.t('household:formerCarer');

export function usePersonName() {
  const { t } = useTranslation('household');
  const people = useFromView((view) => view.all('person'));
  return useCallback(
    (personId: string) => people.find(({ id }) => id === personId)?.displayName ?? t('formerCarer'),
    [people, t],
  );
}
