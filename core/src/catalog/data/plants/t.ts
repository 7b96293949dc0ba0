import type { PlantRecord } from '../schema';

export const t = (): PlantRecord[] => [
  {
    name: 'Tagetes',
    form: 'flowering-pot',
    en: ['Marigold'],
    findings: [
      { link: 'pph:marigold/', toxic: ['cat', 'dog'], rating: 'mild' },
      { link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' },
      {
        link: 'https://www.thetortoisetable.org.uk/plant-database/viewplants/?plant=314&c=5',
        toxic: ['reptile'],
      },
    ],
  },
  {
    name: 'Taxus',
    form: 'conifer',
    en: ['Japanese yew', 'Yew', 'English yew', 'Western yew', 'Pacific yew', 'Anglo-japanese yew', 'Yews'],
    toxins: ['taxine'],
    findings: [
      {
        link: 'aspca:japanese-yew',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'tremors', 'seizures', 'heart-effects', 'breathing-trouble', 'death'],
      },
      {
        link: 'https://canarytales.blogspot.com/2009/05/poisonous-plants.html',
        toxic: ['bird'],
        rating: 'severe',
      },
      { link: 'quinlan:', toxic: ['bird'] },
      { link: 'https://plantopiahub.com/what-plants-are-toxic-to-rabbits', toxic: ['rabbit'] },
    ],
  },
  {
    name: 'Taxus baccata',
    form: 'conifer',
    en: ['English yew', 'Western yew', 'Pacific yew', 'Japanese yew', 'Anglo-japanese yew', 'Yew'],
    toxins: ['taxine'],
    findings: [
      {
        link: 'aspca:english-yew',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'tremors', 'seizures', 'heart-effects', 'breathing-trouble', 'death'],
      },
      { link: 'rover:', toxic: ['cat', 'dog'], rating: 'severe' },
    ],
  },
  {
    name: 'Taxus brevifolia',
    form: 'conifer',
    en: ['Pacific yew', 'Western yew', 'English yew', 'Japanese yew', 'Anglo-japanese yew'],
    toxins: ['taxine'],
    findings: [
      {
        link: 'aspca:pacific-yew',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'tremors', 'seizures', 'heart-effects', 'breathing-trouble', 'death'],
      },
    ],
  },
  {
    name: 'Taxus canadensis',
    form: 'conifer',
    en: ['American yew', 'Canada yew', 'Canadian yew'],
    synonyms: ['Taxus canadensus'],
    toxins: ['taxine'],
    findings: [
      {
        link: 'aspca:american-yew',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'tremors', 'seizures', 'heart-effects', 'breathing-trouble', 'death'],
      },
    ],
  },
  {
    name: 'Thevetia peruviana',
    form: 'flowering-shrub',
    en: ['Yellow oleander'],
    toxins: ['cardiac-glycosides'],
    findings: [
      {
        link: 'aspca:yellow-oleander',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'heart-effects'],
      },
    ],
  },
  {
    name: 'Thlaspi arvense',
    form: 'plant',
    en: ['Field pennycress'],
    toxins: ['irritants'],
    findings: [
      {
        link: 'aspcaOld:field-pennycress',
        toxic: ['horse'],
        signs: ['diarrhea', 'abdominal-pain', 'skin-irritation'],
      },
    ],
  },
  {
    name: 'Thymus vulgaris',
    form: 'herb',
    en: ['Thyme', 'Common thyme', 'Garden thyme', 'German thyme'],
    findings: [{ link: 'aspca:thyme', nonToxic: ['cat'] }],
    care: {
      link: 'https://www.gardentech.com/blog/how-to-guides/easy-herbs-for-indoors-and-out',
      water: 'surface-dry',
      light: 'sun',
    },
  },
  {
    name: 'Tilia americana',
    form: 'tree',
    en: ['Linden'],
    findings: [{ link: 'aspca:linden', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Tillandsia bulbosa',
    form: 'bromeliad',
    en: ['Dancing bulb'],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright' },
  },
  {
    name: 'Tillandsia lindenii',
    form: 'bromeliad',
    en: ['Blue-flowered torch'],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright' },
  },
  {
    name: 'Tolmiea menziesii',
    form: 'round-leaf',
    en: [
      'Piggy back plant',
      'Pick-a-back plant',
      'Mother of thousands',
      'Curiosity plant',
      'Piggyback plant',
    ],
    synonyms: ['Tolmeia menziesii'],
    findings: [{ link: 'aspca:piggy-back-plant', nonToxic: ['cat', 'dog'] }],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright' },
  },
  {
    name: 'Townsendia sericea',
    form: 'daisy',
    en: ['Easter daisy', 'Giant aster'],
    findings: [{ link: 'aspca:easter-daisy', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Toxicodendron',
    form: 'ivy',
    en: ['Poison ivy', 'Poison oak', 'Poison sumac'],
    findings: [{ link: 'aspca:poison-ivy', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Toxicodendron diversilobum',
    form: 'ivy',
    en: ['Poison oak'],
    findings: [{ link: 'rover:', toxic: ['cat'], rating: 'moderate' }],
  },
  {
    name: 'Toxicodendron radicans',
    form: 'ivy',
    en: ['Poison ivy'],
    findings: [{ link: 'rover:', toxic: ['cat', 'dog'], rating: 'moderate' }],
  },
  {
    name: 'Trachelospermum jasminoides',
    form: 'trailing-vine',
    en: ['Confederate jasmine', 'Star jasmine'],
    findings: [{ link: 'aspca:confederate-jasmine', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Trachycarpus fortunei',
    form: 'palm',
    en: ['Fortunes palm', 'Windmill palm', 'Chusan palm'],
    findings: [{ link: 'aspca:fortunes-palm', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Tradescantia blossfeldiana',
    form: 'trailing-vine',
    en: ['Flowering inch plant'],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright-to-medium' },
  },
  {
    name: 'Tradescantia fluminensis',
    form: 'trailing-vine',
    en: [
      'Inch plant',
      'Variegated inch plant',
      'Variegated laurel',
      'Giant white inch plant',
      'Variegated wandering jew',
      'Wandering jew',
      'Speedy henry',
    ],
    synonyms: ['Tradescantia flumeninsis'],
    findings: [{ link: 'aspca:inch-plant', toxic: ['cat', 'dog', 'horse'], signs: ['skin-irritation'] }],
  },
  {
    name: 'Tradescantia multiflora',
    form: 'trailing-vine',
    en: ['Tahitian bridal veil', 'Gibasis geniculata'],
    findings: [
      {
        link: 'aspca:tahitian-bridal-veil',
        toxic: ['cat', 'dog'],
        signs: ['stomach-upset', 'skin-irritation'],
      },
    ],
  },
  {
    name: 'Tradescantia pallida',
    form: 'trailing-vine',
    en: ['Purple heart'],
    synonyms: ["Tradescantia pallida 'Purple Heart'"],
    care: { link: 'uga:', water: 'surface-dry', light: 'sun-to-bright' },
  },
  {
    name: 'Tradescantia sillamontana',
    form: 'trailing-vine',
    en: ['White velvet'],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright-to-medium' },
  },
  {
    name: 'Tradescantia zebrina',
    form: 'trailing-vine',
    en: ['Spiderwort', 'Inch plant', 'Wandering jew'],
    findings: [{ link: 'ncsu:tradescantia-zebrina/', toxic: ['pet'] }],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright-to-medium' },
  },
  {
    name: 'Trifolium hybridum',
    form: 'plant',
    en: ['Alsike clover'],
    findings: [
      { link: 'aspcaOld:alsike-clover', toxic: ['horse'], signs: ['liver-damage', 'light-sensitivity'] },
    ],
  },
  {
    name: 'Tropaeolum majus',
    form: 'round-leaf',
    en: ['Nasturtium', 'Nose-twister', 'Nose-tweaker'],
    findings: [{ link: 'aspca:nasturtium', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Tsuga',
    form: 'conifer',
    en: ['Hemlock tree', 'Weeping sargent hemlock'],
    findings: [{ link: 'aspca:hemlock-tree', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Tsuga canadensis',
    form: 'conifer',
    en: ['Canada hemlock'],
    findings: [{ link: 'aspca:canada-hemlock', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Tsuga caroliniana',
    form: 'conifer',
    en: ['Carolina hemlock'],
    findings: [{ link: 'aspca:carolina-hemlock', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Tulipa',
    form: 'tulip',
    en: ['Tulip', 'Tulips'],
    toxins: ['tulipalins'],
    findings: [
      {
        link: 'aspca:tulip',
        toxic: ['cat', 'dog', 'horse'],
        signs: ['vomiting', 'diarrhea', 'drooling', 'lethargy'],
      },
      {
        link: 'https://www.petplan.co.uk/pet-insurance/pet-care-and-advice/easter-and-spring-hazards-for-pets.html',
        toxic: ['rabbit'],
      },
      { link: 'zooplus:', toxic: ['small-pet'] },
    ],
  },
];
