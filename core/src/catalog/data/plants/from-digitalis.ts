import type { PlantRecord } from '../schema';

export const fromDigitalis = (): PlantRecord[] => [
  {
    name: 'Digitalis',
    form: 'flower-spike',
    en: ['Foxglove'],
    es: ['Dedalera', 'Digital'],
    de: ['Fingerhut'],
    common: true,
    findings: [
      { link: 'pph:foxglove/', toxic: ['cat', 'dog'] },
      { link: 'rover:', toxic: ['cat', 'dog'], rating: 'severe' },
    ],
  },
  {
    name: 'Digitalis purpurea',
    form: 'flower-spike',
    en: ['Common foxglove', 'Foxglove'],
    es: ['Dedalera común'],
    de: ['Roter Fingerhut'],
    toxins: ['cardiac-glycosides'],
    findings: [
      {
        link: 'aspca:foxglove',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'weakness', 'heart-effects', 'death'],
      },
      {
        link: 'https://canarytales.blogspot.com/2009/05/poisonous-plants.html',
        toxic: ['bird'],
        rating: 'severe',
      },
      { link: 'https://www.birdtoyoutlet.com/blogs/bird-safety/113606724-plant-toxicosis', toxic: ['bird'] },
      { link: 'quinlan:', toxic: ['bird'] },
      { link: 'vetFactsheet:', toxic: ['guinea-pig'] },
      { link: 'https://tortoiseforum.org', toxic: ['reptile'], rating: 'severe' },
      { link: 'zooplus:', toxic: ['small-pet'] },
    ],
  },
  {
    name: 'Dimorphotheca pluvialis',
    form: 'daisy',
    en: ['Cape marigold', 'African daisy'],
    findings: [{ link: 'aspca:cape-marigold', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Dinteranthus',
    form: 'succulent-rosette',
    en: ['Dinteranthus vanzylii'],
    findings: [{ link: 'aspca2015:dinteranthus-vanzylii', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Dinteranthus vanzylii',
    form: 'succulent-rosette',
    en: ['Dinteranthus'],
    findings: [{ link: 'aspca:dinteranthus', nonToxic: ['cat'] }],
  },
  {
    name: 'Dionaea muscipula',
    form: 'carnivorous',
    en: ['Venus flytrap', 'Venus fly trap'],
    es: ['Venus atrapamoscas'],
    de: ['Venusfliegenfalle'],
    common: true,
    findings: [{ link: 'aspca:venus-fly-trap', nonToxic: ['cat', 'dog'] }],
    waterDays: 2,
  },
  {
    name: 'Dizygotheca elegantissima',
    form: 'indoor-tree',
    en: ['False aralia'],
    es: ['Falsa aralia'],
    de: ['Fingeraralie'],
    findings: [{ link: 'aspca:false-aralia', nonToxic: ['cat', 'dog'] }],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright-to-medium' },
  },
];
