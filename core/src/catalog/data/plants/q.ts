import type { PlantRecord } from '../schema';

export const q = (): PlantRecord[] => [
  {
    name: 'Quercus',
    form: 'tree',
    en: ['Oak', 'Acorn'],
    es: ['Roble', 'Encina'],
    de: ['Eiche'],
    common: true,
    toxins: ['tannins'],
    findings: [
      {
        link: 'aspcaOld:oak',
        toxic: ['horse'],
        signs: ['diarrhea', 'abdominal-pain', 'lethargy', 'liver-damage', 'bleeding'],
      },
    ],
  },
];
