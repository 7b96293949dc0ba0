import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/render';
import { DateField } from '.';

const press = (role: string, name: string | RegExp) => fireEventAsync.press(screen.getByRole(role, { name }));

test('a birth date decades back takes a typed year, a month and a day', async () => {
  const onChange = jest.fn();
  await renderScreen(
    <DateField label="Born" value={null} today="2027-01-06" max="2027-01-06" onChange={onChange} />,
  );
  await press('button', /^Born/);
  expect(screen.getByRole('radio', { name: /January 7th/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

  await press('button', /choose month and year/);
  await fireEventAsync.changeText(screen.getByLabelText('Year'), '2031');
  expect(screen.getByText('Enter a year from 1900 to 2027.')).toBeOnTheScreen();

  await fireEventAsync.changeText(screen.getByLabelText('Year'), ' 1988');
  await press('radio', 'February');
  await press('radio', /February 29th/);
  expect(onChange.mock.calls).toEqual([['1988-02-29']]);
});
