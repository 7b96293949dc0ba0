import type { PlantRecord } from '../schema';

export const k = (): PlantRecord[] => [
  {
    name: 'Kaempferia',
    form: 'patterned-leaf',
    en: ['Peacock plant', 'Resurrection lily', 'Peacock ginger'],
    findings: [{ link: 'aspca:kaempferia', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Kalanchoe',
    form: 'flowering-pot',
    en: ['Mother-in-law-plant', 'Devils backbone', 'Chandelier plant', 'Mother of millions'],
    toxins: ['cardiac-glycosides'],
    findings: [
      { link: 'aspca:kalanchoe', toxic: ['cat', 'dog'], signs: ['vomiting', 'diarrhea', 'heart-effects'] },
      { link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' },
      { link: 'thatBirdBlog:', toxic: ['bird'] },
    ],
  },
  {
    name: 'Kalanchoe blossfeldiana',
    form: 'flowering-pot',
    en: ['Christmas kalanchoe'],
    care: { link: 'uga:', water: 'surface-dry', light: 'sun-to-bright' },
  },
  {
    name: 'Kalanchoe delagoensis',
    form: 'plant',
    en: [
      'Chandelier plant',
      "Devil's backbone",
      'Mother of millions',
      'Mother-in-law plant',
      'Kalanchoe',
      'Devils backbone',
    ],
    synonyms: ['Kalanchoe tubiflora'],
    toxins: ['cardiac-glycosides'],
    findings: [
      {
        link: 'aspca:chandelier-plant',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'heart-effects'],
      },
    ],
  },
  {
    name: 'Kalanchoe pumila',
    form: 'flowering-pot',
    en: ['Dwarf purple kalanchoe'],
    care: { link: 'uga:', water: 'half-dry', light: 'sun-to-bright' },
  },
  {
    name: 'Kalanchoe tomentosa',
    form: 'jade',
    en: ['Panda plant'],
    care: { link: 'uga:', water: 'half-dry', light: 'sun-to-bright' },
  },
  {
    name: 'Kalmia angustifolia',
    form: 'flowering-shrub',
    en: ['Lambkill', 'Sheep laurel'],
    synonyms: ['Kalmia augustifolia'],
    toxins: ['grayanotoxins'],
    findings: [
      {
        link: 'aspca:lambkill',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'weakness', 'heart-effects'],
      },
    ],
  },
  {
    name: 'Kalmia latifolia',
    form: 'flowering-shrub',
    en: ['Laurel', 'Mountain laurel', 'Sheepkill', 'Spoonwood', 'Mountain ivy', 'Calico bush', 'Ivy bush'],
    toxins: ['grayanotoxins'],
    findings: [
      {
        link: 'aspca:laurel',
        toxic: ['cat', 'dog', 'horse'],
        signs: [
          'vomiting',
          'diarrhea',
          'weakness',
          'heart-effects',
          'drooling',
          'abdominal-pain',
          'appetite-loss',
          'lethargy',
          'incoordination',
          'paralysis',
        ],
      },
      { link: 'pph:mountain-laurel/', toxic: ['cat', 'dog'] },
      { link: 'rover:', toxic: ['cat', 'dog'], rating: 'severe' },
      { link: 'zooplus:', toxic: ['small-pet'] },
    ],
  },
  {
    name: 'Kalmia polifolia',
    form: 'flowering-shrub',
    en: ['Bog laurel', 'Pale laurel', 'Bog kalmia'],
    synonyms: ['Kalmia poliifolia'],
    toxins: ['grayanotoxins'],
    findings: [
      {
        link: 'aspca:bog-laurel',
        toxic: ['cat', 'dog', 'horse'],
        signs: [
          'vomiting',
          'diarrhea',
          'weakness',
          'heart-effects',
          'drooling',
          'abdominal-pain',
          'appetite-loss',
          'lethargy',
          'incoordination',
          'paralysis',
        ],
      },
    ],
  },
  {
    name: 'Kniphofia',
    form: 'flower-spike',
    en: ['Torch lily', 'Red hot poker', 'Poker plant'],
    findings: [{ link: 'aspca:torch-lily', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Kohleria lindeniana',
    form: 'flowering-pot',
    en: ['Tree gloxinia'],
    findings: [{ link: 'aspca:tree-gloxinia', nonToxic: ['cat', 'dog'] }],
  },
];
