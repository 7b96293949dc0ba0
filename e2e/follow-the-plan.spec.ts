import { saveMedication, saveRoutine } from '@household-care/core/plan';
import { addAcknowledged } from './demo/members';
import {
  addMemberByHand,
  daily,
  dialog,
  expect,
  homeWithPet,
  MONDAY,
  onboard,
  openAs,
  press,
  setTime,
  setTimeField,
  task,
  test,
  today,
} from './support';

test('Acceptance check 4: base 7, terracotta and no drainage put the next soil check in 7 days', async ({
  page,
}) => {
  await setTime(MONDAY, page);
  await onboard(page);
  await addMemberByHand(page, {
    kind: 'Plant',
    search: 'Spider plant',
    name: 'Spider',
    async details() {
      await page.getByRole('radio', { name: 'Today' }).click();
      await page.getByLabel('Usual days between waterings').fill('7');
      await page.getByRole('radio', { name: 'Terracotta' }).click();
      await page.getByRole('switch', { name: 'Drainage holes' }).click();
    },
  });
  await expect(today(page).getByText('Next soil check: Spider, in 7 days')).toBeVisible();

  await setTime('2027-06-14T03:59:00Z', page);
  await expect(today(page).getByText('Nothing due today')).toBeVisible();
  await setTime('2027-06-14T04:00:00Z', page);
  await press(page, /^Options: Check the soil for Spider/);
  await press(page, /^Why 7 days\?/);
  await expect(dialog(page)).toContainText(/Terracotta dries faster.*No drainage hole/);
});

test('Acceptance check 5: editing a routine’s time moves future tasks and leaves past ones', async ({
  page,
}) => {
  const { owner } = await homeWithPet();
  await setTime('2027-06-07T16:00:00Z');
  await openAs(page, owner);
  await press(page, /^Options: Breakfast for Miso/);
  await press(page, 'Edit routine');
  await setTimeField(page, 'Time', '8:30 am');
  await press(page, 'Save');

  await expect(task(page, /^Breakfast for Miso\. 7:00\sAM/)).toBeVisible();
  await press(page, 'Coming up');
  const comingUp = page.getByTestId('route-ComingUp');
  await expect(comingUp.getByText(/^8:30\sAM/).first()).toBeVisible();
  await expect(comingUp.getByText(/^7:00\sAM/)).toHaveCount(0);
});

test('a week at home and abroad, across a clock change, with an offline double dose', async ({
  page: alex,
  newDevice,
}) => {
  test.slow();
  const { owner, invite } = await homeWithPet({ now: '2027-03-11T10:00:00.000Z' });
  const carer = await invite('Sam');
  await owner.run(
    saveMedication({
      memberId: 'pet',
      name: 'Insulin',
      dose: '2 units',
      ...daily('07:00'),
      times: ['07:00', '19:00'],
    }),
  );
  for (const [id, name, title] of [
    ['dog', 'Bruno', 'Walk'],
    ['rabbit', 'Clover', 'Hay'],
  ] as const) {
    await owner.run(addAcknowledged({ id, kind: 'animal', speciesId: id, name }));
    await owner.run(
      saveRoutine({
        memberId: id,
        title,
        type: 'other',
        ...daily('08:00'),
        rota: id === 'dog' ? [owner.view.meId, carer.view.meId] : [],
      }),
    );
  }
  const soilCheck = {
    title: 'Check the soil',
    type: 'soil-check',
    repeat: { kind: 'soil' },
    timeOfDay: '09:00',
  } as const;
  for (let number = 1; number <= 35; number++) {
    await owner.run(
      addAcknowledged({
        kind: 'plant',
        speciesId: 'chlorophytum-comosum',
        name: `Plant ${number}`,
        routines: [soilCheck],
      }),
    );
  }
  await owner.sync();
  const sam = await newDevice({ timezoneId: 'Europe/Berlin' });
  await openAs(alex, owner);
  await openAs(sam, carer);
  const at = (instant: string) => setTime(`2027-03-${instant}:00Z`, alex, sam);
  const dose = (page = alex) => task(page, /^Insulin for Miso\. 2 units\. 7:00/);
  const give = async (time: string) => {
    await dose().click();
    await expect(task(sam, new RegExp(`^Insulin for Miso.*Given ${time}.* by Alex`))).toBeVisible();
  };

  await test.step('Thursday: Sam sees both times, and Alex waters every plant at once', async () => {
    await at('11T12:04');
    await expect(task(sam, /^Insulin for Miso.*7:00\sAM \(1:00\sPM here\)/)).toBeVisible();
    await give('7:04\\sAM');
    await press(alex, 'Finish several');
    await press(alex, 'Mark 35 as done');
    await expect(today(sam).getByText(/^36 of \d+ done$/)).toBeVisible();
    await at('12T00:02');
    await give('7:02\\sPM');
  });

  await test.step('Friday: both give the dose while Sam is offline', async () => {
    await sam.context().setOffline(true);
    await at('12T12:03');
    await dose().click();
    await at('12T12:20');
    await expect(task(sam, /^Insulin for Miso.*Not synced since/)).toBeVisible();
    await dose(sam).click();
    await sam.context().setOffline(false);
    for (const page of [alex, sam]) {
      await expect(page.getByRole('heading', { name: 'Did Miso get Insulin twice?' })).toBeVisible();
      await expect(task(page, /^Insulin for Miso.*Given 7:03\sAM.* by Alex/)).toBeVisible();
    }
    await press(sam, 'Given twice');
    await expect(sam.getByText('Call your vet now')).toBeVisible();
    await sam.keyboard.press('Escape');
    await expect(alex.getByText('Did Miso get Insulin twice?')).toBeHidden();
    await at('13T00:01');
    await give('7:01\\sPM');
  });

  await test.step('Saturday to Tuesday: the clocks change at home, and not yet abroad', async () => {
    for (const [morning, evening] of [
      ['13T12:05', '14T00:05'],
      ['14T11:05', '14T23:05'],
      ['15T11:05', '15T23:05'],
      ['16T11:05', '16T23:05'],
    ]) {
      await at(morning!);
      await give('7:05\\sAM');
      await at(evening!);
      await give('7:05\\sPM');
    }
  });

  await test.step('Wednesday: the untouched hay is one row, and one action clears it', async () => {
    await at('17T11:00');
    await expect(task(sam, /^Insulin for Miso.*7:00\sAM \(12:00\sPM here\)/)).toBeVisible();
    await expect(task(alex, /^Hay for Clover.*6 (missed|overdue)/)).toBeVisible();
    await press(alex, /^Options: Hay for Clover/);
    await press(alex, 'Skip the 6 missed');
    await expect(task(sam, /^Hay for Clover.*6 (missed|overdue)\b(?!, skipped)/)).toBeHidden();
  });

  await owner.sync();
  expect(owner.view.ofMember('attempt', 'pet')).toHaveLength(13);
});
