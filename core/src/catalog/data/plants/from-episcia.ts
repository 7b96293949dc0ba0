import type { PlantRecord } from '../schema';

export const fromEpiscia = (): PlantRecord[] => [
  {
    name: "Episcia 'Pink Brocade'",
    form: 'flowering-pot',
    en: ['Pink brocade'],
    findings: [{ link: 'aspca:pink-brocade', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Episcia cupreata',
    form: 'flowering-pot',
    en: ['Flame violet'],
    es: ['Episcia'],
    de: ['Schattenröhre'],
    care: { link: 'uga:', water: 'moist', light: 'bright' },
  },
  {
    name: 'Episcia dianthiflora',
    form: 'flowering-pot',
    en: ['Chocolate soldier', 'Episcia', 'Lace flower vine'],
    findings: [{ link: 'aspca:chocolate-soldier', nonToxic: ['cat', 'dog'] }],
    care: { link: 'uga:', water: 'moist', light: 'bright' },
  },
  {
    name: 'Episcia reptans',
    form: 'flowering-pot',
    en: [
      'Flame African violet',
      'Cyrtudeira',
      'Moss agate',
      'Red African violet',
      'Lady lou',
      'Flame violet',
      'Red violet',
      'Acajou',
      'Scarlet violet',
    ],
    findings: [{ link: 'aspca:flame-african-violet', nonToxic: ['cat', 'dog'] }],
    care: { link: 'uga:', water: 'moist', light: 'bright' },
  },
  {
    name: 'Equisetum arvense',
    form: 'grass',
    en: ['Field horsetail', 'Scouring rush', 'Common horsetail', 'Western horsetail'],
    es: ['Cola de caballo'],
    de: ['Ackerschachtelhalm'],
    common: true,
    toxins: ['thiaminase'],
    findings: [
      {
        link: 'aspcaOld:field-horsetail',
        toxic: ['horse'],
        signs: ['weakness', 'incoordination', 'tremors', 'death', 'seizures'],
      },
    ],
  },
  {
    name: 'Erigeron speciosus',
    form: 'daisy',
    en: ['Fleabane', 'Horseweed', 'Seaside daisy', 'Showy daisy'],
    toxins: ['irritants'],
    findings: [
      {
        link: 'aspca:fleabane',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['stomach-upset', 'skin-irritation', 'vomiting', 'diarrhea'],
      },
    ],
  },
  {
    name: 'Eriogonum inflatum',
    form: 'plant',
    en: ['Desert trumpet'],
    findings: [{ link: 'aspca:desert-trumpet', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Eriogonum umbellatum',
    form: 'plant',
    en: ['Sulphur flower', 'Sulfur flower', 'Umbrella plant', 'Wild buckwheat', 'Wild buckweat'],
    findings: [{ link: 'aspca:sulfur-flower', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Erysimum cheiranthoides',
    form: 'plant',
    en: ['Wormseed mustard'],
    toxins: ['irritants'],
    findings: [
      { link: 'aspcaOld:wormseed-mustard', toxic: ['horse'], signs: ['stomach-upset', 'abdominal-pain'] },
    ],
  },
  {
    name: 'Eucalyptus',
    form: 'tree',
    en: ['Eucalyptus', 'Gum tree'],
    es: ['Eucalipto'],
    de: ['Eukalyptus'],
    common: true,
    toxins: ['essential-oils'],
    findings: [
      {
        link: 'aspca:eucalyptus',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'drooling', 'lethargy', 'weakness'],
      },
    ],
    waterDays: 5,
  },
  {
    name: 'Eucalyptus globulus',
    form: 'tree',
    en: ['Blue gum', 'Eucalyptus'],
    findings: [{ link: 'rover:', toxic: ['cat'], rating: 'moderate' }],
  },
  {
    name: 'Euonymus',
    form: 'shrub',
    en: ['Spindle'],
    es: ['Evónimo', 'Bonetero'],
    de: ['Pfaffenhütchen', 'Spindelstrauch'],
    common: true,
    findings: [{ link: 'rover:', toxic: ['cat'], rating: 'severe' }],
  },
  {
    name: 'Euonymus alatus',
    form: 'shrub',
    en: ['Burning bush'],
    es: ['Bonetero alado'],
    de: ['Korkflügelstrauch'],
    findings: [{ link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' }],
  },
  {
    name: 'Euonymus atropurpureus',
    form: 'shrub',
    en: ['Eastern wahoo', 'Burning bush', 'Spindle tree', 'Wahoo'],
    toxins: ['cardiac-glycosides'],
    findings: [
      {
        link: 'aspca:burning-bush',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'abdominal-pain', 'weakness', 'heart-effects'],
      },
    ],
  },
  {
    name: 'Euonymus occidentalis',
    form: 'shrub',
    en: ['Wahoo', 'Burning bush', 'Spindle tree'],
    toxins: ['cardiac-glycosides'],
    findings: [
      {
        link: 'aspca:wahoo',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'abdominal-pain', 'weakness', 'heart-effects'],
      },
    ],
  },
];
