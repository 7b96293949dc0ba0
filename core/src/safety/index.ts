import { z } from 'zod';
import {
  edit,
  householdOf,
  logActivity,
  nameSchema,
  parseOrThrow,
  phoneSchema,
  type Command,
} from '../model';

/** Dialling the 0 of "+44 (0)20…" would reach no one. */
export const dialable = (phone: string) => phone.replace(/^(\+[\d -]+)\(0\)/, '$1').replace(/[^\d+]/g, '');

export const vetSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.refine((phone) => /\d{3}/.test(dialable(phone)), 'phoneInvalid'),
});

export type Vet = z.infer<typeof vetSchema>;

export const setVet =
  (input: Vet | null): Command =>
  (context) => {
    const vet = input && parseOrThrow(vetSchema, input);
    const changes = edit('household', householdOf(context.view), { vet });
    if (changes.length === 0) return [];
    const line = vet
      ? logActivity(context, 'safety.vetSet', { params: { vet: vet.name } })
      : logActivity(context, 'safety.vetRemoved');
    return [...changes, line];
  };
