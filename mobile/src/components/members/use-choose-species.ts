import { waterDaysAfterSpeciesChange } from '@household-care/core/members';
import { parseAmount } from '@household-care/core/model';
import { useFormat } from '@/i18n';
import type { MemberForm } from './member-form';

const TYPED = { shouldDirty: true };

/** Sets the form's species, and with it the watering estimate. */
export function useChooseSpecies(form: MemberForm) {
  const format = useFormat();
  return (speciesId: string | null, fromPhoto = false) => {
    const before = form.getValues();
    const typedDays = parseAmount(before.baseWaterDays, format.language);
    const days = waterDaysAfterSpeciesChange(typedDays, before.speciesId, speciesId);
    form.setValue('speciesId', speciesId, TYPED);
    form.setValue('fromPhoto', fromPhoto);
    form.setValue('baseWaterDays', days === null ? '' : format.inputNumber(days), TYPED);
    form.clearErrors();
  };
}
