import { allAnimals, allPlants } from '@household-care/core/catalog';
import { render, screen } from '@testing-library/react-native';
import { Illustration, isIllustrationName, MemberPicture } from '.';

describe('the catalogue’s pictures', () => {
  it('exist for every species', () => {
    const species = [...allAnimals(), ...allPlants()];
    expect(species).not.toHaveLength(0);
    expect(species.filter(({ illustration }) => !isIllustrationName(illustration))).toEqual([]);
  });
});

describe('Illustration', () => {
  it('is hidden from screen readers without a label', () => {
    render(<Illustration name="lily" size={40} />);
    expect(screen.getByTestId('illustration-lily', { includeHiddenElements: true })).toBeTruthy();
    expect(screen.queryByTestId('illustration-lily')).toBeNull();
  });

  it('is announced as an image with a label', () => {
    render(<Illustration name="lily" size={40} label="Easter lily" />);
    expect(screen.getByRole('img', { name: 'Easter lily' })).toBeTruthy();
  });
});

describe('MemberPicture', () => {
  it.each([
    ['animal', 'guinea-pig', 'guinea-pig'],
    ['animal', null, 'animal'],
    ['plant', null, 'plant'],
    ['plant', 'from-a-newer-app', 'plant'],
    ['animal', 'constructor', 'animal'],
  ] as const)('draws kind %s with illustration %s as %s', (kind, illustration, drawn) => {
    render(<MemberPicture member={{ identity: { kind, illustration } }} size={44} />);
    expect(screen.getByTestId(`illustration-${drawn}`, { includeHiddenElements: true })).toBeTruthy();
  });
});
