import type { PlantRecord } from '../schema';

export const u = (): PlantRecord[] => [
  {
    name: 'Urtica dioica',
    form: 'herb',
    en: ['Stinging nettle'],
    es: ['Ortiga'],
    de: ['Brennnessel'],
    common: true,
    findings: [{ link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' }],
  },
];
