import type { PlantRecord } from '../schema';

export const u = (): PlantRecord[] => [
  {
    name: 'Urtica dioica',
    form: 'herb',
    en: ['Stinging nettle'],
    findings: [{ link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' }],
  },
];
