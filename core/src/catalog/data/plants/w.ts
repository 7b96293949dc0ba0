import type { PlantRecord } from '../schema';

export const w = (): PlantRecord[] => [
  {
    name: 'Wisteria',
    form: 'trailing-vine',
    en: ['Wisteria'],
    es: ['Glicinia'],
    de: ['Blauregen', 'Glyzinie'],
    common: true,
    toxins: ['lectins'],
    findings: [
      {
        link: 'aspca:wisteria',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'lethargy', 'bleeding'],
      },
      { link: 'pph:wisteria/', toxic: ['cat'] },
      { link: 'rover:', toxic: ['cat'], rating: 'moderate' },
    ],
  },
];
