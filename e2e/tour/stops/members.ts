import { taps, type Stop } from '../stop';

const lily = '/add-member?kind=plant&speciesId=lilium';
const adding = (name: string, path: string, steps?: Stop['steps']): Stop => ({
  name,
  route: 'AddMember',
  path,
  steps,
});
const search =
  (text: string): Stop['steps'] =>
  (page, t) =>
    page.getByLabel(t('members:search.label.plant')).fill(text);

export const stops: Stop[] = [
  { name: 'members', route: 'Members', path: '/members' },
  adding('add-kind', '/add-member'),
  adding('add-animal-search', '/add-member?kind=animal'),
  adding('add-plant-search', '/add-member?kind=plant', search('lily')),
  adding('add-plant-details', lily),
  adding('hazard-sheet', lily, taps('members:add.check')),
  adding('add-routines', '/add-member?kind=plant&speciesId=chlorophytum-comosum', async (page, t) => {
    await taps('members:add.check', 'common:actions.save')(page, t);
    await page.getByText(t('members:add.routinesHelper')).waitFor();
  }),
  { name: 'edit-member', route: 'EditMember', path: '/members/cat/edit' },
  {
    name: 'delete-member',
    route: 'EditMember',
    path: '/members/cat/edit',
    steps: taps('common:actions.delete'),
  },
  { name: 'species-plant', route: 'SpeciesProfile', path: '/species/monstera-deliciosa' },
  { name: 'species-animal', route: 'SpeciesProfile', path: '/species/rabbit' },
  { name: 'check-plant', route: 'CheckPlant', path: '/check-plant', steps: search('money tree') },
  { name: 'hazard-overview', route: 'HazardOverview', path: '/hazards' },
  { name: 'safety', route: 'Safety', path: '/safety' },
  { name: 'safety-vet', route: 'Safety', path: '/safety', steps: taps('safety:vet.edit') },
];
