import { CareError, nameSchema, timeOfDaySchema } from '@household-care/core/model';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { setPreferences } from '@/stores/preferences';
import { renderScreen } from '@/testing/render';
import { Bound, Button, FormField, Sheet, TimeField, useZodForm } from '.';

const schema = z.object({ name: nameSchema, time: timeOfDaySchema });

function Editor({ onSave = jest.fn(), onClose = jest.fn() }) {
  const form = useZodForm(schema, { name: '', time: '08:00' });
  return (
    <Sheet open title="Routine" dirty={form.dirty} onClose={onClose}>
      <FormField form={form} name="name" label="Name" />
      <Bound form={form} name="time">
        {(input) => <TimeField label="When" {...input} />}
      </Bound>
      <Button label="Save" onPress={form.submit(onSave)} />
    </Sheet>
  );
}

const press = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

afterEach(() => act(() => setPreferences({ language: 'system' })));

test('shows an error beside its field, in whichever language is current', async () => {
  const onSave = jest.fn();
  await renderScreen(<Editor onSave={onSave} />);
  await press('Save');
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();

  await act(async () => setPreferences({ language: 'de' }));
  expect(screen.getByText('Fülle dieses Feld aus.')).toBeOnTheScreen();
});

test('saves clean values once, even on a double tap', async () => {
  const onSave = jest.fn(() => new Promise(() => {}));
  await renderScreen(<Editor onSave={onSave} />);
  await type('Name', '  Insulin ');
  await press(/^When/);
  await type('Time', '7.30 pm');
  await press('Done');
  await press('Save');
  await press('Save');
  expect(onSave.mock.calls).toEqual([[{ name: 'Insulin', time: '19:30' }]]);
});

test.each([
  [new CareError('nameTooLong', 'name'), 'Use at most 60 characters.'],
  [new CareError('endBeforeStart', 'dates.end'), 'The end cannot be before the start.'],
  [new Error('disk full'), 'That did not work. Please try again.'],
])('shows a failed save and keeps what was typed: %s', async (error, message) => {
  await renderScreen(<Editor onSave={jest.fn().mockRejectedValue(error)} />);
  await type('Name', 'Insulin');
  await press('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Insulin');
});

test('a sheet asks before discarding typed text', async () => {
  const onClose = jest.fn();
  await renderScreen(<Editor onClose={onClose} />);
  await type('Name', 'Insulin');
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();

  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});
