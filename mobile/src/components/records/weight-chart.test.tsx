import { weightOf } from '@household-care/core/records';
import { palettes } from '@household-care/core/theme';
import { fireEvent, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { setPreferences } from '@/stores/preferences';
import { renderScreen } from '@/testing/render';
import { WeightChart } from './weight-chart';

function Chart({ weights }) {
  const points = weights.map((weight, index) => ({ at: `2027-01-0${index + 1}T12:00:00.000Z`, weight }));
  return <WeightChart points={points} timeZone="UTC" />;
}

/** Every value that reaches a native shape, as text. */
async function draw(...weights) {
  await renderScreen(<Chart weights={weights} />);
  fireEvent(screen.getByTestId('weight-chart'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  const shapes = screen.root.findAll(({ type }) => String(type).startsWith('RNSVG'));
  return shapes.flatMap(({ props: { children, ...props } }) =>
    Object.entries(props).map(([name, value]) => `${name}=${value?.payload ?? value}`),
  );
}

it('asks for weights while there are none', async () => {
  await renderScreen(<Chart weights={[]} />);
  expect(screen.getByText('Log two weights to see a chart.')).toBeTruthy();
});

it('states a single weight, with no line', async () => {
  await renderScreen(<Chart weights={[weightOf(35, 'g')]} />);
  expect(screen.getByText(/^35 g · /)).toBeTruthy();
  expect(screen.queryByTestId('weight-chart')).toBeNull();
});

it('draws two equal weights as a level line', async () => {
  const drawn = await draw(weightOf(4.5, 'kg'), weightOf(4.5, 'kg'));
  expect(drawn.join()).not.toMatch(/NaN|Infinity/);
  expect(drawn).toContainEqual(expect.stringMatching(/^d=M ?[\d.]+[ ,]([\d.]+) ?L ?[\d.]+[ ,]\1$/));
});

it('plots mixed units in the latest one, and reads both ends aloud', async () => {
  const drawn = await draw(weightOf(0.9, 'kg'), weightOf(1100, 'g'));
  expect(drawn).toContain('content=1,000');
  expect(screen.getByRole('img', { name: /from 0\.9 kg .* to 1,100 g/ })).toBeTruthy();
});

it.each(['light', 'dark'])('takes the %s theme’s colours', async (theme) => {
  setPreferences({ theme });
  const drawn = await draw(weightOf(4, 'kg'), weightOf(5, 'kg'));
  expect(drawn).toContain(`stroke=${processColor(palettes[theme].brandInk)}`);
  expect(drawn).toContain(`fill=${processColor(palettes[theme].panel)}`);
});
