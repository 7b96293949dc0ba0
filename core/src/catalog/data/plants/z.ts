import type { PlantRecord } from '../schema';

export const z = (): PlantRecord[] => [
  {
    name: 'Zamia',
    form: 'cycad',
    en: ['Cardboard palm', 'Fern palm', 'Cycads and zamias', 'Sago palm', 'Cycads'],
    toxins: ['cycasin'],
    findings: [
      {
        link: 'aspca:sago-palm',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'liver-damage', 'bleeding', 'death', 'diarrhea'],
      },
    ],
  },
  {
    name: 'Zamia furfuracea',
    form: 'cycad',
    en: ['Cardboard cycad'],
    toxins: ['cycasin'],
    findings: [
      {
        link: 'aspca:cardboard-cycad',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'liver-damage', 'bleeding', 'death'],
      },
    ],
  },
  {
    name: 'Zamia pumila',
    form: 'cycad',
    en: ['Coontie palm', 'Sago palm', 'Cardboard palm', 'Cycads and zamias'],
    toxins: ['cycasin'],
    findings: [
      {
        link: 'aspca:coontie-palm',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'liver-damage', 'bleeding', 'death'],
      },
    ],
  },
  {
    name: 'Zamioculcas zamiifolia',
    form: 'plant',
    en: ['ZZ plant'],
    within: 'Araceae',
    findings: [
      { link: 'ncsu:zamioculcas-zamiifolia/', toxic: ['cat', 'dog'] },
      {
        link: 'https://hgic.clemson.edu/factsheet/zz-plant-zamioculcas-zamiifolia-indoor-care-growing-tips-plant-guide/',
        toxic: ['pet'],
      },
    ],
    care: { link: 'ncsu:zamioculcas-zamiifolia/', water: 'dry', light: 'no-sun', furtherReading: true },
  },
  {
    name: 'Zantedeschia aethiopica',
    form: 'spathe-flower',
    en: [
      'Arum lily',
      'Calla lily',
      "Florist's calla",
      'Garden calla',
      'Pig lily',
      'Trumpet lily',
      'White arum',
    ],
    within: 'Araceae',
    toxins: ['insoluble-oxalates'],
    findings: [
      {
        link: 'aspca:arum-lily',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'drooling', 'mouth-irritation', 'trouble-swallowing'],
      },
      { link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' },
    ],
  },
  {
    name: 'Zephyranthes drummondii',
    form: 'plant',
    en: ['Prairie lily', 'Giant rain lily', 'Hill country rain lily'],
    findings: [{ link: 'aspca:prairie-lily', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Zinnia',
    form: 'daisy',
    en: ['Zinnia'],
    findings: [{ link: 'aspca:zinnia', nonToxic: ['cat', 'dog'] }],
  },
];
