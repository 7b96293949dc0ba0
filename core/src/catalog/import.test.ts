import { expect, it, vi } from 'vitest';

vi.mock('./data/plants', { spy: true });
vi.mock('./data/animals', { spy: true });

it('builds no record until the catalogue is first used, and then only once', async () => {
  const { plantRecords } = await import('./data/plants');
  const { animalRecords } = await import('./data/animals');
  const { checkPair, searchSpecies } = await import('../index');
  expect(plantRecords).not.toHaveBeenCalled();
  expect(animalRecords).not.toHaveBeenCalled();

  checkPair('lilium', 'cat');
  searchSpecies('lily', 'en');
  expect(plantRecords).toHaveBeenCalledTimes(1);
}, 60_000);
