import type { PlantRecord } from '../schema';

export const o = (): PlantRecord[] => [
  {
    name: 'Ocimum basilicum',
    form: 'herb',
    en: ['Basil', "Saint joseph's wort", 'Thai basil', 'Sweet basil'],
    findings: [{ link: 'aspca:basil', nonToxic: ['cat'] }],
    care: {
      link: 'https://www.gardentech.com/blog/how-to-guides/easy-herbs-for-indoors-and-out',
      water: 'moist',
      light: 'sun',
    },
  },
  {
    name: 'Odontoglossum crispum',
    form: 'orchid',
    en: ['Lace orchid'],
    synonyms: ['Oncidium alexandrae'],
    findings: [
      { link: 'aspca:lace-orchid', nonToxic: ['cat', 'dog'] },
      { link: 'ncsu:oncidium-alexandrae/', nonToxic: ['cat', 'dog', 'horse'] },
    ],
    care: { link: 'ncsu:oncidium-alexandrae/', light: 'part-shade' },
  },
  {
    name: 'Odontoglossum pulchellum',
    form: 'orchid',
    en: ['Lily of the valley orchid'],
    findings: [{ link: 'aspca:lily-valley-orchid', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Oncidium flexuosum',
    form: 'orchid',
    en: ['Dancing doll orchid'],
    findings: [{ link: 'aspca:dancing-doll-orchid', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Oncidium sphacelatum',
    form: 'orchid',
    en: ['Golden shower orchid'],
    findings: [{ link: 'aspca:golden-shower-orchid', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Onychium japonicum',
    form: 'fern',
    en: ['Carrot fern'],
    synonyms: ['Onychium japonica'],
    findings: [{ link: 'aspca:carrot-fern', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Opuntia',
    form: 'cactus',
    en: ['Tree cactus'],
    findings: [{ link: 'aspca:tree-cactus', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Opuntia microdasys',
    form: 'cactus',
    en: ['Bunny ears'],
    findings: [{ link: 'ncsu:opuntia-microdasys/', nonToxic: ['cat', 'dog'] }],
    care: { link: 'ncsu:opuntia-microdasys/', water: 'dry', light: 'sun-to-part-shade' },
  },
  {
    name: 'Opuntia vilis',
    form: 'cactus',
    en: ['Little tree cactus'],
    care: { link: 'uga:', water: 'half-dry', light: 'sun-to-bright' },
  },
  {
    name: 'Opuntia vulgaris',
    form: 'cactus',
    en: ['Irish mittens'],
    care: { link: 'uga:', water: 'half-dry', light: 'sun-to-bright' },
  },
  {
    name: 'Orbea variegata',
    form: 'cactus',
    en: ['Toad spotted cactus', 'Starfish cactus'],
    synonyms: ['Stapelia variegata'],
    findings: [
      { link: 'aspca:toad-spotted-cactus', nonToxic: ['cat', 'dog'] },
      { link: 'ncsu:orbea-variegata/', nonToxic: ['cat', 'dog', 'horse'] },
    ],
    care: { link: 'ncsu:orbea-variegata/', water: 'dry', light: 'sun-to-part-shade' },
  },
  {
    name: 'Origanum majorana',
    form: 'herb',
    en: ['Marjoram', 'Knotted marjoram', 'Pot marjoram'],
    toxins: ['irritants'],
    findings: [{ link: 'aspca:marjoram', toxic: ['cat', 'dog'], signs: ['vomiting', 'diarrhea'] }],
  },
  {
    name: 'Origanum vulgare',
    form: 'herb',
    en: ['Oregano', 'Greek oregano'],
    synonyms: ['Origanum vulgare hirtum'],
    toxins: ['irritants'],
    findings: [{ link: 'aspca:oregano', toxic: ['cat', 'dog', 'horse'], signs: ['vomiting', 'diarrhea'] }],
    care: {
      link: 'https://www.gardentech.com/blog/how-to-guides/easy-herbs-for-indoors-and-out',
      water: 'surface-dry',
      light: 'sun',
    },
  },
  {
    name: 'Ornithogalum',
    form: 'flower-cluster',
    en: ['Star of Bethlehem'],
    findings: [
      { link: 'pph:star-of-bethlehem/', toxic: ['cat', 'dog'] },
      { link: 'rover:', toxic: ['cat', 'dog'], rating: 'severe' },
    ],
  },
  {
    name: 'Oxalis',
    form: 'plant',
    en: ['Good luck plant', 'Shamrock plant', 'Sorrel'],
    toxins: ['soluble-oxalates'],
    findings: [
      {
        link: 'aspca:good-luck-plant',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['abdominal-pain', 'kidney-damage', 'drooling', 'tremors'],
      },
    ],
  },
  {
    name: 'Oxalis flava',
    form: 'plant',
    en: ['Finger oxalis'],
    care: { link: 'uga:', water: 'surface-dry', light: 'sun-to-bright' },
  },
  {
    name: 'Oxalis rubra',
    form: 'plant',
    en: ['Red oxalis'],
    care: { link: 'uga:', water: 'surface-dry', light: 'sun-to-bright' },
  },
  {
    name: 'Oxytropis',
    form: 'plant',
    en: ['Loco weed', 'Locoweed'],
    toxins: ['swainsonine'],
    findings: [
      {
        link: 'aspca:loco-weed-oxytropis-spp',
        toxic: ['horse'],
        signs: ['lethargy', 'incoordination', 'death'],
      },
      {
        link: 'aspca2015:loco-weed',
        toxic: ['horse'],
        nonToxic: ['cat'],
        signs: ['lethargy', 'incoordination', 'death'],
      },
    ],
  },
];
