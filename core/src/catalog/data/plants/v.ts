import type { PlantRecord } from '../schema';

export const v = (): PlantRecord[] => [
  {
    name: 'Vallota speciosa',
    form: 'plant',
    en: ['Scarborough lily'],
    findings: [{ link: 'aspca:scarborough-lily', nonToxic: ['cat', 'dog'] }],
  },
  {
    name: 'Viburnum lentago',
    form: 'berry-shrub',
    en: [
      'Black haw',
      'Wild raisin',
      'Tea plant',
      'Cowberry',
      'Nannyberry',
      'Sweet viburnum',
      'Nanny plum',
      'Sheepberry',
      'Sweetberry',
    ],
    findings: [{ link: 'aspca:black-haw', nonToxic: ['cat', 'dog', 'horse'] }],
  },
  {
    name: 'Vitis',
    form: 'trailing-vine',
    en: ['Grapes'],
    findings: [{ link: 'pph:grapes/', toxic: ['dog'] }],
  },
  {
    name: 'Vriesea splendens',
    form: 'bromeliad',
    en: ['Flaming sword'],
    care: { link: 'uga:', water: 'surface-dry', light: 'bright' },
  },
];
