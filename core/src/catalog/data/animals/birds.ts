import type { AnimalRecord } from '../schema';

export const birds = (): AnimalRecord[] => [
  {
    id: 'budgerigar',
    name: 'Melopsittacus undulatus',
    en: ['Budgerigar', 'Budgie', 'Parakeet'],
    es: ['Periquito'],
    de: ['Wellensittich', 'Welli'],
    group: 'bird',
    stages: [8, 72],
    notes: [
      ['bird-diet', 'https://vcahospitals.com/know-your-pet/budgies-feeding'],
      ['flight', 'https://www.rspca.org.uk/adviceandwelfare/pets/birds/environment'],
      [
        'fumes',
        'https://www.merckvetmanual.com/bird-owners/routine-care-and-safety-of-birds/household-hazards-for-pet-birds',
      ],
    ],
    routines: { always: ['feed', 'fresh-water', 'clean-home'] },
  },
  {
    id: 'cockatiel',
    name: 'Nymphicus hollandicus',
    en: ['Cockatiel'],
    es: ['Ninfa', 'Carolina', 'Cacatúa ninfa'],
    de: ['Nymphensittich'],
    group: 'bird',
    stages: [12, 144],
    notes: [
      ['bird-diet', 'https://vcahospitals.com/know-your-pet/cockatiels-feeding'],
      ['flight', 'https://www.rspca.org.uk/adviceandwelfare/pets/birds/environment'],
      [
        'fumes',
        'https://www.merckvetmanual.com/bird-owners/routine-care-and-safety-of-birds/household-hazards-for-pet-birds',
      ],
    ],
    routines: { always: ['feed', 'fresh-water', 'clean-home'] },
  },
  {
    id: 'canary',
    name: 'Serinus canaria',
    en: ['Canary', 'Canary bird'],
    es: ['Canario'],
    de: ['Kanarienvogel'],
    group: 'bird',
    stages: [10, 72],
    notes: [
      ['bird-diet', 'https://vcahospitals.com/know-your-pet/canaries-feeding'],
      ['flight', 'https://www.rspca.org.uk/adviceandwelfare/pets/birds/environment'],
      [
        'fumes',
        'https://www.merckvetmanual.com/bird-owners/routine-care-and-safety-of-birds/household-hazards-for-pet-birds',
      ],
    ],
    routines: { always: ['feed', 'fresh-water', 'clean-home'] },
  },
  {
    id: 'parrot',
    name: 'Psittaciformes',
    en: ['Parrot', 'Lovebird', 'Conure', 'Amazon parrot'],
    es: ['Loro', 'Papagayo', 'Agapornis', 'Cotorra'],
    de: ['Papagei', 'Unzertrennliche', 'Amazone'],
    group: 'bird',
    stages: [24, 240],
    notes: [
      [
        'bird-diet',
        'https://www.merckvetmanual.com/bird-owners/choosing-and-taking-care-of-a-pet-bird/feeding-a-pet-bird',
      ],
      ['flight', 'https://www.rspca.org.uk/adviceandwelfare/pets/birds/environment'],
      [
        'fumes',
        'https://www.merckvetmanual.com/bird-owners/routine-care-and-safety-of-birds/household-hazards-for-pet-birds',
      ],
    ],
    routines: { always: ['feed', 'greens', 'fresh-water', 'play', 'clean-home'] },
  },
  {
    id: 'african-grey',
    name: 'Psittacus erithacus',
    en: ['African grey', 'Grey parrot', 'African gray parrot'],
    es: ['Yaco', 'Loro gris'],
    de: ['Graupapagei'],
    group: 'bird',
    within: 'parrot',
    stages: [48, 300],
    notes: [
      [
        'bird-diet',
        'https://www.merckvetmanual.com/bird-owners/choosing-and-taking-care-of-a-pet-bird/feeding-a-pet-bird',
      ],
      ['flight', 'https://www.rspca.org.uk/adviceandwelfare/pets/birds/environment'],
      [
        'fumes',
        'https://www.merckvetmanual.com/bird-owners/routine-care-and-safety-of-birds/household-hazards-for-pet-birds',
      ],
    ],
    routines: { always: ['feed', 'greens', 'fresh-water', 'play', 'clean-home'] },
  },
  {
    id: 'cockatoo',
    name: 'Cacatuidae',
    en: ['Cockatoo', 'Galah'],
    es: ['Cacatúa'],
    de: ['Kakadu'],
    group: 'bird',
    within: 'parrot',
    stages: [48, 300],
    notes: [
      [
        'bird-diet',
        'https://www.merckvetmanual.com/bird-owners/choosing-and-taking-care-of-a-pet-bird/feeding-a-pet-bird',
      ],
      ['flight', 'https://www.rspca.org.uk/adviceandwelfare/pets/birds/environment'],
      [
        'fumes',
        'https://www.merckvetmanual.com/bird-owners/routine-care-and-safety-of-birds/household-hazards-for-pet-birds',
      ],
    ],
    routines: { always: ['feed', 'greens', 'fresh-water', 'play', 'clean-home'] },
  },
  {
    id: 'macaw',
    name: 'Ara',
    en: ['Macaw'],
    es: ['Guacamayo'],
    de: ['Ara'],
    group: 'bird',
    within: 'parrot',
    stages: [48, 360],
    notes: [
      [
        'bird-diet',
        'https://www.merckvetmanual.com/bird-owners/choosing-and-taking-care-of-a-pet-bird/feeding-a-pet-bird',
      ],
      ['flight', 'https://www.rspca.org.uk/adviceandwelfare/pets/birds/environment'],
      [
        'fumes',
        'https://www.merckvetmanual.com/bird-owners/routine-care-and-safety-of-birds/household-hazards-for-pet-birds',
      ],
    ],
    routines: { always: ['feed', 'greens', 'fresh-water', 'play', 'clean-home'] },
  },
  {
    id: 'chicken',
    name: 'Gallus gallus domesticus',
    en: ['Chicken', 'Hen', 'Rooster', 'Chick', 'Bantam'],
    es: ['Gallina', 'Gallo', 'Pollo', 'Pollito'],
    de: ['Huhn', 'Hühner', 'Henne', 'Hahn', 'Küken'],
    group: 'bird',
    stages: [5, 60],
    notes: [
      ['flock', 'https://www.rspca.org.uk/adviceandwelfare/pets/chickens'],
      [
        'coop',
        'https://poultry.extension.org/articles/poultry-management/predator-management-for-small-and-backyard-poultry-flocks/',
      ],
    ],
    routines: { always: ['feed', 'fresh-water', 'shut-coop', 'clean-home'] },
  },
];
