import { addAcknowledged } from './demo/members';
import {
  addMemberByHand,
  dialog,
  expect,
  homeWithPet,
  openAs,
  press,
  reachHazardSheet,
  setTime,
  test,
  today,
} from './support';

const lily = { kind: 'Plant', search: 'Easter lily', name: 'Bouquet' } as const;

test('Acceptance check 2: a confirmed hazard blocks Save until it is ticked, and the acknowledgment is stored', async ({
  page,
}) => {
  const { owner } = await homeWithPet();
  await openAs(page, owner);
  await reachHazardSheet(page, lily);
  const save = dialog(page).getByRole('button', { name: 'Save' });
  await expect(dialog(page)).toContainText(/Miso.*Severe.*Confirmed/);
  await expect(dialog(page).getByRole('link', { name: /ASPCA/ }).first()).toBeVisible();
  await expect(save).toBeDisabled();

  // By keyboard, as someone who cannot see the screen would.
  await dialog(page)
    .getByRole('checkbox', { name: /can harm Miso/ })
    .press('Space');
  await save.press('Enter');
  await expect
    .poll(() => owner.sync().then(() => owner.view.all('hazardAck')))
    .toMatchObject([
      { affectedMemberId: 'pet', severity: 'severe', evidence: 'confirmed', personId: owner.view.meId },
    ]);
});

test('Acceptance check 3: a possible hazard only warns', async ({ page }) => {
  const { owner } = await homeWithPet({ speciesId: 'dog' });
  await openAs(page, owner);
  await reachHazardSheet(page, { ...lily, search: 'Lilium' });
  await expect(dialog(page)).toContainText(/Miso.*May be at risk.*Possible/);
  await expect(dialog(page).getByRole('checkbox')).toHaveCount(0);
  await press(page, 'Save');
  await expect(page.getByText('Welcome, Bouquet')).toBeVisible();
});

test('Acceptance check 11: a country with no verified hotline has no call button', async ({ page }) => {
  const { owner } = await homeWithPet({ now: '2027-01-06T12:00:00Z' });
  await openAs(page, owner);
  await page.goto('/safety');
  const call = page.getByRole('button', { name: /^Call hotline/ });
  await expect(call.first()).toBeVisible();

  await press(page, /^Country:/);
  await dialog(page).getByRole('textbox').or(dialog(page).getByRole('searchbox')).fill('Japan');
  await dialog(page).getByText('Japan').click();
  await expect(page.getByText('No verified number for this region')).toBeVisible();
  await expect(call).toHaveCount(0);
  await expect(page.getByText('This app is not emergency care')).toBeVisible();

  await setTime('2027-12-01T12:00:00Z', page);
  await page.reload();
  await expect(page.getByText('No verified number for this region')).toBeVisible();
});

test('a cat and a lily added apart pin a card on both phones until someone acknowledges it', async ({
  page,
  newDevice,
  backend,
}) => {
  const { owner, invite } = await backend.seedHousehold();
  const sam = await newDevice();
  await openAs(sam, await invite('Sam'));
  await openAs(page, owner);
  await page.context().setOffline(true);
  await addMemberByHand(page, { kind: 'Animal', search: 'Cat', name: 'Miso' });
  await addMemberByHand(sam, lily);
  await page.context().setOffline(false);
  for (const phone of [page, sam])
    await expect(today(phone).getByText(/Miso: at risk from Bouquet/)).toBeVisible();

  await press(sam, 'Review hazards');
  await dialog(sam).getByRole('checkbox').click();
  await dialog(sam)
    .getByRole('button', { name: /^(Save|Acknowledge)$/ })
    .click();
  await expect(today(page).getByText('A hazard needs your attention')).toBeHidden();
});

test('a lily acknowledged for one cat must be acknowledged again for a kitten', async ({ page }) => {
  const { owner } = await homeWithPet();
  await owner.run(addAcknowledged({ kind: 'plant', speciesId: 'lilium', name: 'Bouquet', cutFlowers: true }));
  await owner.sync();
  await openAs(page, owner);
  await reachHazardSheet(page, { kind: 'Animal', search: 'Cat', name: 'Kitten' });
  await expect(dialog(page).getByRole('checkbox', { name: /Bouquet.* can harm Kitten/ })).not.toBeChecked();
  await expect(dialog(page).getByRole('button', { name: 'Save' })).toBeDisabled();
});
