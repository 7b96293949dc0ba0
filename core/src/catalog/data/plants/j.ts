import type { PlantRecord } from '../schema';

export const j = (): PlantRecord[] => [
  {
    name: 'Jacaranda procera',
    form: 'tree',
    en: ['Caroba', 'Caaroba', 'Carob tree', 'Carobhina', 'Bignonia'],
    findings: [{ link: 'aspca:caroba', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Jacobaea vulgaris',
    form: 'flower-cluster',
    en: ['Ragwort'],
    within: 'Senecio',
    findings: [{ link: 'vetFactsheet:', toxic: ['guinea-pig'] }],
  },
  {
    name: 'Jasminum',
    form: 'trailing-vine',
    en: ['Jasmine'],
    findings: [{ link: 'aspca:jasmine', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Jatropha integerrima',
    form: 'flowering-shrub',
    en: ['Peregrian'],
    care: { link: 'uga:', water: 'surface-dry', light: 'sun' },
  },
  {
    name: 'Juglans nigra',
    form: 'tree',
    en: ['Black walnut'],
    findings: [
      {
        link: 'aspca:black-walnut',
        toxic: ['dog', 'horse'],
        nonToxic: ['cat'],
        signs: ['abdominal-pain', 'incoordination', 'tremors', 'seizures', 'laminitis'],
      },
    ],
  },
  {
    name: 'Justicia brandegeeana',
    form: 'flowering-shrub',
    en: ['Shrimp plant'],
    synonyms: ['Justicia brandegeana'],
    care: { link: 'uga:', water: 'surface-dry', light: 'sun-to-bright' },
  },
];
