import type { PlantRecord } from '../schema';

export const y = (): PlantRecord[] => [
  {
    name: 'Yucca',
    form: 'cane',
    en: ['Yucca'],
    toxins: ['saponins'],
    findings: [
      {
        link: 'aspca:yucca',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'liver-damage', 'skin-irritation'],
      },
      { link: 'pph:yucca/', toxic: ['cat', 'dog'] },
      { link: 'thatBirdBlog:', toxic: ['bird'] },
    ],
  },
  {
    name: 'Yucca filamentosa',
    form: 'cane',
    en: ['Yucca'],
    findings: [{ link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' }],
  },
  {
    name: 'Yucca gigantea',
    form: 'cane',
    en: ['Spineless yucca'],
    synonyms: ['Yucca elephantipes'],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright' },
  },
];
