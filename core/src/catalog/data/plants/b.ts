import type { PlantRecord } from '../schema';

export const b = (): PlantRecord[] => [
  {
    name: 'Barbarea orthoceras',
    form: 'plant',
    en: ['Wintercress'],
    toxins: ['irritants'],
    findings: [
      { link: 'aspcaOld:wintercress', toxic: ['horse'], signs: ['stomach-upset', 'abdominal-pain'] },
    ],
  },
  {
    name: 'Barbarea vulgaris',
    form: 'plant',
    en: ['Yellowrocket'],
    toxins: ['irritants'],
    findings: [
      {
        link: 'aspca:yellowrocket',
        toxic: ['horse'],
        nonToxic: ['cat'],
        signs: ['stomach-upset', 'abdominal-pain'],
      },
    ],
  },
  {
    name: 'Beaucarnea recurvata',
    form: 'palm',
    en: ['Bottle palm', 'Pony tail', 'Elephant-foot tree', 'Pony tail plant', 'Ponytail'],
    synonyms: ['Nolina tuberculata'],
    findings: [{ link: 'aspca:bottle-palm', nonToxic: ['cat', 'dog', 'horse'] }],
    care: { link: 'uga:', water: 'half-dry', light: 'sun' },
  },
  {
    name: 'Begonia',
    form: 'flowering-pot',
    en: ['000 species and 10', '000 hybrids'],
    toxins: ['soluble-oxalates'],
    findings: [
      {
        link: 'aspca:begonia',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'drooling', 'kidney-damage'],
      },
    ],
  },
  {
    name: 'Begonia cleopatra',
    form: 'flowering-pot',
    en: ['Mapleleaf begonia'],
    toxins: ['soluble-oxalates'],
    findings: [
      {
        link: 'aspca:mapleleaf-begonia',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'drooling', 'kidney-damage'],
      },
    ],
  },
  {
    name: 'Begonia cubensis',
    form: 'flowering-pot',
    en: ['Cuban holly'],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright-to-medium' },
  },
  {
    name: 'Begonia masoniana',
    form: 'flowering-pot',
    en: ['Iron cross begonia'],
    toxins: ['soluble-oxalates'],
    findings: [
      {
        link: 'aspca:iron-cross-begonia',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'drooling', 'kidney-damage'],
      },
    ],
  },
  {
    name: 'Begonia metallica',
    form: 'flowering-pot',
    en: ['Metallic leaf begonia'],
    toxins: ['soluble-oxalates'],
    findings: [
      {
        link: 'aspca:metallic-leaf-begonia',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'drooling', 'kidney-damage'],
      },
    ],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright-to-medium' },
  },
  {
    name: 'Begonia rex',
    form: 'flowering-pot',
    en: ['Rex begonia', 'Peace begonia'],
    synonyms: ["Begonia rex 'peace'", 'Begonia x rex-cultorum'],
    toxins: ['soluble-oxalates'],
    findings: [
      {
        link: 'aspca:rex-begonia',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'drooling', 'kidney-damage'],
      },
    ],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright-to-medium' },
  },
  {
    name: 'Begonia scharffii',
    form: 'flowering-pot',
    en: ['Elephant-ear begonia'],
    synonyms: ['Begonia scharfii'],
    toxins: ['soluble-oxalates'],
    findings: [
      {
        link: 'aspca:elephant-ear-begonia',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'drooling', 'kidney-damage'],
      },
    ],
  },
  {
    name: 'Begonia semperflorens',
    form: 'flowering-pot',
    en: ['Pink pearl', 'Wax begonia'],
    toxins: ['soluble-oxalates'],
    findings: [
      {
        link: 'aspca:pink-pearl',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['drooling', 'tremors', 'kidney-damage'],
      },
    ],
    care: { link: 'uga:', water: 'surface-dry', light: 'sun-to-bright' },
  },
  {
    name: 'Berteroa incana',
    form: 'flower-cluster',
    en: ['Hoary alyssum'],
    findings: [
      {
        link: 'aspca:hoary-alyssum',
        toxic: ['horse'],
        nonToxic: ['cat'],
        signs: ['diarrhea', 'bleeding', 'laminitis', 'death'],
      },
    ],
  },
  {
    name: 'Bertolonia mosaica',
    form: 'patterned-leaf',
    en: ['Mosaic plant', 'Jewel plant', 'Siver nerve', 'Nerve plant', 'Silver threads'],
    findings: [{ link: 'aspca:mosaic-plant', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Beta vulgaris',
    form: 'vegetable',
    en: ['Beets', 'Beet root', 'Red beet', 'Swiss chard', 'Roman kale', 'Sugar beet'],
    findings: [{ link: 'aspca:beets', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Billbergia nutans',
    form: 'bromeliad',
    en: ["Queen's tears"],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright-to-medium' },
  },
  {
    name: 'Billbergia pyramidalis',
    form: 'bromeliad',
    en: ['Urn plant'],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright-to-medium' },
  },
  {
    name: 'Billbergia zebrina',
    form: 'bromeliad',
    en: ['Zebra plant'],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright-to-medium' },
  },
  {
    name: 'Borago officinalis',
    form: 'herb',
    en: ['Borage', 'Starflower'],
    synonyms: ['Borage officinalis'],
    toxins: ['tannins'],
    findings: [
      {
        link: 'aspca:borage',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'skin-irritation'],
      },
    ],
  },
  {
    name: 'Bougainvillea',
    form: 'flowering-shrub',
    en: ['Bougainvillea'],
    care: { link: 'uga:', water: 'half-dry', light: 'sun' },
  },
  {
    name: 'Brassica',
    form: 'vegetable',
    en: ['White', 'Black', 'Yellow Indian mustard'],
    toxins: ['irritants'],
    findings: [
      {
        link: 'aspcaOld:whiteblackyellow-indian-mustard',
        toxic: ['horse'],
        signs: ['stomach-upset', 'abdominal-pain'],
      },
    ],
  },
  {
    name: 'Brassica kaber',
    form: 'vegetable',
    en: ['Charlock', 'Wild mustard', 'California rape'],
    toxins: ['irritants'],
    findings: [{ link: 'aspcaOld:charlock', toxic: ['horse'], signs: ['stomach-upset', 'abdominal-pain'] }],
  },
  {
    name: 'Brassica oleracea',
    form: 'vegetable',
    en: ['Kale'],
    synonyms: ['Brassica oleracea sabellica'],
    care: {
      link: 'https://hgic.clemson.edu/factsheet/arugula-kale-mesclun-mustard-and-swiss-chard/',
      water: 'moist',
      light: 'sun',
      furtherReading: true,
    },
  },
  {
    name: 'Brugmansia',
    form: 'bell-flower',
    en: ["Angel's trumpet"],
    findings: [
      { link: 'pph:angels-trumpet/', toxic: ['cat', 'dog'] },
      { link: 'rover:', toxic: ['cat', 'dog'], rating: 'severe' },
      { link: 'http://tortugaflatsreptiles.com/poisonous_plants.htm', toxic: ['reptile'] },
    ],
  },
  {
    name: 'Brunfelsia',
    form: 'flowering-shrub',
    en: [
      'Franciscan rain tree',
      'Kiss-me-quick',
      'Lady-of-the-night',
      'Morning-noon-and-night',
      'Paraguayan jasmine',
      'Yesterday, today, tomorrow',
      'Yesterday',
      'Today',
      'Tomorrow',
      'Fransiscan rain tree',
    ],
    toxins: ['brunfelsamidine'],
    findings: [
      {
        link: 'aspca:brunfelsia',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'drooling', 'lethargy', 'incoordination', 'tremors', 'seizures'],
      },
      { link: 'pph:yesterday-today-tomorrow/', toxic: ['cat', 'dog'] },
    ],
  },
  {
    name: 'Brunfelsia pauciflora',
    form: 'flowering-shrub',
    en: ['Yesterday, today, tomorrow'],
    findings: [{ link: 'rover:', toxic: ['cat', 'dog'], rating: 'severe' }],
  },
  {
    name: 'Bryonia',
    form: 'trailing-vine',
    en: ['Bryony'],
    findings: [{ link: 'vetFactsheet:', toxic: ['guinea-pig'] }],
  },
  {
    name: 'Bulbophyllum appendiculatum',
    form: 'orchid',
    en: ['Cirrhopetalum', 'Old world orchid'],
    findings: [{ link: 'aspca:cirrhopetalum', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Buxus',
    form: 'shrub',
    en: ['Boxwood', 'Boxwood tree'],
    toxins: ['alkaloids'],
    findings: [
      {
        link: 'aspca:boxwood',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'abdominal-pain', 'seizures', 'breathing-trouble'],
      },
      { link: 'rover:', toxic: ['cat', 'dog'], rating: 'severe' },
      { link: 'https://tortoiseforum.org', toxic: ['reptile'] },
      { link: 'zooplus:', toxic: ['small-pet'] },
    ],
  },
];
