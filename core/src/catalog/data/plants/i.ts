import type { PlantRecord } from '../schema';

export const i = (): PlantRecord[] => [
  {
    name: 'Ilex',
    form: 'berry-shrub',
    en: ['Holly'],
    findings: [
      { link: 'pph:holly/', toxic: ['cat', 'dog'] },
      { link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' },
      { link: 'quinlan:', toxic: ['bird'] },
      { link: 'https://tortoiseforum.org', toxic: ['reptile'] },
    ],
  },
  {
    name: 'Ilex aquifolium',
    form: 'berry-shrub',
    en: ['English holly', 'European holly', 'Oregon holly', 'Inkberry', 'Winterberry', 'American holly'],
    toxins: ['saponins'],
    findings: [
      {
        link: 'aspca:english-holly',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'lethargy'],
      },
    ],
  },
  {
    name: 'Ilex opaca',
    form: 'berry-shrub',
    en: [
      'American holly',
      'Holly',
      'Inkberry',
      'Oregon holly',
      'Winterberry',
      'English holly',
      'European holly',
    ],
    toxins: ['saponins'],
    findings: [
      {
        link: 'aspca:american-holly',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'lethargy'],
      },
    ],
  },
  {
    name: 'Impatiens',
    form: 'flowering-pot',
    en: [
      'Buzzy lizzie',
      'Giant touch-me-not',
      'Impatience plant',
      'Patient lucy',
      'Patient plant',
      'Tangerine impatience',
      'Lady slipper',
      'Buzzy lizzy',
      'Busy lizzie impatiens',
    ],
    synonyms: ["Impatiens wallerana 'Variegata'"],
    findings: [{ link: 'aspca:buzzy-lizzie', nonToxic: ['cat', 'dog'] }],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright-to-medium' },
  },
  {
    name: 'Incarvillea delavayi',
    form: 'plant',
    en: ['Hardy gloxinia'],
    findings: [{ link: 'aspca:hardy-gloxinia', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Ipomoea',
    form: 'trailing-vine',
    en: ['Morning glory'],
    toxins: ['alkaloids'],
    findings: [
      { link: 'aspca:morning-glory', toxic: ['cat', 'dog', 'horse'], signs: ['vomiting'] },
      { link: 'pph:morning-glory/', toxic: ['cat', 'dog'] },
      { link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' },
    ],
  },
  {
    name: 'Ipomoea batatas',
    form: 'trailing-vine',
    en: ['Sweet potato vine', 'Sweet potato'],
    findings: [{ link: 'aspca:sweet-potato-vine', nonToxic: ['cat'] }],
  },
  {
    name: 'Iresine herbstii',
    form: 'patterned-leaf',
    en: ['Bloodleaf', 'Chicken-gizzard', "Joseph's coat", 'Yellow bloodleaf', 'Bloodleaf plant'],
    findings: [{ link: 'aspca:bloodleaf', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Iris',
    form: 'sword-leaf',
    en: ['Flag', 'Snake lilly', 'Water flag', 'Snake lily'],
    toxins: ['terpenoids'],
    findings: [
      { link: 'aspca:flag', toxic: ['cat', 'dog'], signs: ['vomiting', 'diarrhea', 'drooling', 'lethargy'] },
      {
        link: 'aspca:iris',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'drooling', 'lethargy'],
      },
      { link: 'quinlan:', toxic: ['bird'] },
      { link: 'https://tortoiseforum.org', toxic: ['reptile'] },
      { link: 'zooplus:', toxic: ['small-pet'] },
    ],
  },
  {
    name: 'Iris germanica',
    form: 'sword-leaf',
    en: ['Iris'],
    findings: [{ link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' }],
  },
  {
    name: 'Iris spuria',
    form: 'sword-leaf',
    en: ['Butterfly iris', 'Spuria iris'],
    toxins: ['terpenoids'],
    findings: [
      {
        link: 'aspca:butterfly-iris',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'drooling', 'lethargy'],
      },
    ],
  },
  {
    name: 'Ixora coccinea',
    form: 'flowering-shrub',
    en: ['Flame of the woods', 'Iron tree', 'Maui sunset', 'Ixora'],
    findings: [{ link: 'aspca:flame-woods', nonToxic: ['cat', 'dog'] }],
    care: { link: 'uga:', water: 'surface-dry', light: 'sun' },
  },
  {
    name: 'Ixora javanica',
    form: 'flowering-shrub',
    en: ['Jungle geranium'],
    findings: [{ link: 'aspca:jungle-geranium', nonToxic: ['cat', 'dog'] }],
  },
];
