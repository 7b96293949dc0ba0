import { taps, type Stop } from '../stop';

export const stops: Stop[] = [
  { name: 'routine-new', route: 'RoutineEditor', path: '/members/dog/routine' },
  {
    name: 'routine-editor',
    route: 'RoutineEditor',
    path: '/members/dog?tab=routines',
    steps: taps('Morning walk'),
  },
  { name: 'routine-soil', route: 'RoutineEditor', path: '/members/monstera/routine' },
  {
    name: 'routine-time',
    route: 'RoutineEditor',
    path: '/members/dog/routine',
    steps: taps('common:clock.time'),
  },
  {
    name: 'medication-editor',
    route: 'MedicationEditor',
    path: '/members/cat?tab=health',
    steps: taps('Insulin'),
  },
];
