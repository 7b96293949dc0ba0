import type { PlantRecord } from '../schema';

export const y = (): PlantRecord[] => [
  {
    name: 'Yucca',
    form: 'cane',
    en: ['Yucca'],
    es: ['Yuca'],
    de: ['Palmlilie', 'Yuccapalme'],
    common: true,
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
    waterDays: 14,
  },
  {
    name: 'Yucca filamentosa',
    form: 'cane',
    en: ["Adam's needle", 'Yucca'],
    es: ['Yuca de jardín'],
    de: ['Fädige Palmlilie'],
    findings: [{ link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' }],
  },
  {
    name: 'Yucca gigantea',
    form: 'cane',
    en: ['Spineless yucca', 'Yucca cane'],
    es: ['Yuca pie de elefante'],
    de: ['Riesen-Palmlilie'],
    synonyms: ['Yucca elephantipes'],
    common: true,
    care: { link: 'uga:', water: 'surface-dry', light: 'bright' },
    waterDays: 14,
  },
];
