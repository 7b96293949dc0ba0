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
    en: ['Common ragwort', 'Ragwort'],
    es: ['Hierba de Santiago'],
    de: ['Jakobskreuzkraut'],
    synonyms: ['Senecio jacobaea'],
    within: 'Senecio',
    common: true,
    findings: [{ link: 'vetFactsheet:', toxic: ['guinea-pig'] }],
  },
  {
    name: 'Jasminum',
    form: 'trailing-vine',
    en: ['True jasmine', 'Jasmine'],
    es: ['Jazmín'],
    de: ['Echter Jasmin', 'Jasmin'],
    synonyms: ['Jasminum polyanthum', 'Jasminum officinale'],
    common: true,
    findings: [{ link: 'aspca:jasmine', nonToxic: ['cat', 'dog', 'horse'] }],
    waterDays: 5,
  },
  {
    name: 'Jatropha integerrima',
    form: 'flowering-shrub',
    en: ['Peregrina'],
    care: { link: 'uga:', water: 'surface-dry', light: 'sun' },
  },
  {
    name: 'Juglans nigra',
    form: 'tree',
    en: ['Black walnut'],
    es: ['Nogal negro'],
    de: ['Schwarznuss'],
    common: true,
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
    es: ['Planta camarón'],
    de: ['Zimmerhopfen'],
    care: { link: 'uga:', water: 'surface-dry', light: 'sun-to-bright' },
  },
];
