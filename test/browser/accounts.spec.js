import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, expectUpToDate, submitSignIn, test } from '../support/browser.js';
import { call, save } from '../support/calls.js';
import { button, fill, heading, storedOn } from '../support/controls.js';
import { codeSentTo, mailTo, newAddress } from '../support/standins.js';

async function addVessel(page, name) {
  await fill(page.getByRole('dialog'), { Name: name });
  await button(page, 'Save vessel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function addPerson(page, { name, choices, rank }) {
  const person = { username: name.split(' ')[0], password: randomUUID() };
  await button(page, 'Add person').click();
  for (const choice of choices) await page.getByRole('radio', { name: choice }).click();
  await fill(page, {
    'Full name': name,
    Username: person.username,
    Rank: rank,
    'Temporary password': person.password,
  });
  await button(page, 'Save person').click();
  await expect(page.getByText(`${name} added`)).toBeVisible();
  return person;
}

async function firstSignIn(page, person) {
  await submitSignIn(page, { ...person, username: ` ${person.username.toUpperCase()} ` });
  await expect(heading(page, 'Choose your own password')).toBeVisible();
  await fill(page, { 'Temporary password': person.password, 'New password': randomUUID() });
  await button(page, 'Set password').click();
  await expectUpToDate(page);
  return page;
}

async function continueWithWorkAccount(page, email) {
  const [issuer] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, 'Continue with work account').click(),
  ]);
  await fill(issuer, { 'Work e-mail': email });
  await button(issuer, 'Sign in').click({ noWaitAfter: true });
}

test('a new fleet gets vessels, a captain and crew, and each sees only their part', async ({ open }) => {
  const email = newAddress();
  const manager = await open({ width: 'office' });
  await button(manager, 'Set up a new fleet').click();
  await fill(manager, { 'E-mail address': email });
  await button(manager, 'Send code').click();
  await fill(manager, {
    'Fleet name': 'Blue Water',
    'Your name': 'Zoë Berg',
    Username: 'zoe',
    'New password': randomUUID(),
  });
  await fill(manager, { 'Code from the e-mail': await codeSentTo(email) });
  await button(manager, 'Set up fleet').click();
  await expectUpToDate(manager);

  await button(manager, 'Add your first vessel').click();
  await addVessel(manager, 'Petrel');
  await expect(heading(manager, 'Fleet')).toBeVisible();
  await button(manager, 'Admin').click();
  await button(manager, 'Add vessel').click();
  await addVessel(manager, 'Kestrel');
  await manager.getByRole('tab', { name: 'People' }).click();
  const hugo = await addPerson(manager, {
    name: 'Hugo Reyes',
    choices: ['Captain', 'Petrel'],
    rank: 'Captain',
  });
  const [, fleetCode] = (await mailTo(email)).at(-1).text.match(/Fleet code: (\w+)/);
  await manager.getByRole('tab', { name: 'Fleet' }).click();
  await expect(manager.getByText(fleetCode)).toBeVisible();

  const captain = await firstSignIn(await open({ width: 'office' }), { ...hugo, fleetCode });
  await button(captain, 'Fleet').click();
  await expect(captain.getByText('Petrel')).toBeVisible();
  await expect(captain.getByText('Kestrel')).toBeHidden();
  await button(captain, 'Admin').click();
  await expect(captain.getByRole('tab')).toHaveText(['People', 'Fleet']);
  const kai = await addPerson(captain, { name: 'Kai Hale', choices: [], rank: 'Deckhand' });

  const crew = await firstSignIn(await open({ width: 'office' }), { ...kai, fleetCode });
  await expect(button(crew, 'Switch vessel: Petrel')).toBeVisible();
  for (const name of ['Admin', 'Fleet', 'Finance', 'My Expenses'])
    await expect(button(crew, name)).toBeHidden();
  await crew.goto('/admin?tab=people');
  await expect(crew.getByText('This is not available')).toBeVisible();

  await manager.getByRole('tab', { name: 'Log' }).click();
  await expect(
    manager.getByRole('row', { name: /Kai Hale.*Assigned to Petrel as Deckhand.*Hugo Reyes/ }),
  ).toBeVisible();
});

test('a work account gets in only once an invitation has linked it', async ({ fleet, open }) => {
  const email = newAddress();
  await call(fleet.manager, 'inviteUser', { userId: fleet.captain.id, email });
  const page = await open({ width: 'office' });
  await expectAccessible(page);
  await continueWithWorkAccount(page, email);
  await expect(page.getByText('This work account is not linked to a fleet')).toBeVisible();

  const [{ text }] = await mailTo(email);
  await page.goto(`/${new URL(text.match(/http\S+/)[0]).search}`);
  await expect(page.getByLabel('Fleet code')).toHaveValue(fleet.fleetCode);
  await continueWithWorkAccount(page, email);
  await expect(button(page, 'Switch vessel: Halcyon')).toBeVisible();

  await button(page, 'Account').click();
  await expectUpToDate(page);
  await button(page, 'Sign out').click();
  await continueWithWorkAccount(page, email);
  await expect(button(page, 'Switch vessel: Halcyon')).toBeVisible();
});

test('a password is reset by a code across a reload, and a device that changes it stays in, in both tabs', async ({
  fleet,
  open,
}) => {
  const { crew } = fleet;
  const { email } = await fleet.put('personalDetails', {
    userId: crew.id,
    vesselIds: crew.vesselIds,
    email: newAddress(),
  });
  const [reset, changed] = [randomUUID(), randomUUID()];
  const page = await open({ path: '/account' });
  await submitSignIn(page, { ...crew, password: reset });
  await expect(page.getByText('Username or password incorrect')).toBeVisible();

  await button(page, 'Forgotten password').click();
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Code from the e-mail')).toBeVisible();
  await page.reload();
  await fill(page, { 'New password': reset });
  await fill(page, { 'Code from the e-mail': await codeSentTo(email) });
  await button(page, 'Set password').click();

  await expectUpToDate(page);

  // The first tab is the one that syncs, and so the one that the server turns away.
  const second = await page.context().newPage();
  await second.goto('/account');
  await button(second, 'Change password').click();
  await fill(second, { 'Present password': reset, 'New password': changed });
  await button(second, 'Set password').click();
  await expect(second.getByText('Password changed')).toBeVisible();

  const next = newAddress();
  await button(page, 'Change e-mail address').click();
  await fill(page, { 'E-mail address': next, 'Your password': reset });
  await button(page, 'Save address').click();
  await expect(page.getByText('Username or password incorrect')).toBeVisible();
  for (const tab of [page, second]) await expectUpToDate(tab);
  await fill(page, { 'Your password': changed });
  await button(page, 'Save address').click();
  await expect(second.getByText(next)).toBeVisible();
  await expect.poll(async () => (await mailTo(email)).at(-1).text).toContain(`changed to ${next}`);
  for (const tab of [page, second]) await expect(tab.getByRole('dialog')).toBeHidden();
});

test('a lost phone is signed out and wiped after a temporary password and deactivation', async ({
  fleet,
  openAs,
}) => {
  const { manager, captain, crew } = fleet;
  await fleet.put('personalDetails', {
    userId: crew.id,
    vesselIds: crew.vesselIds,
    documentNumber: 'X1234567',
  });
  await fleet.put('expenses', fleet.expense({ kind: 'wage', note: 'Chef’s pay' }));
  const [online, switchedOff] = await Promise.all([
    openAs(captain),
    openAs(captain, { path: `/crew?person=${crew.id}` }),
  ]);
  await switchedOff.context().setOffline(true);
  await button(switchedOff, 'Edit details').click();
  await fill(switchedOff, { Nationality: 'Irish' });
  await expect.poll(() => storedOn(switchedOff)).toContain('Irish');
  expect(await storedOn(online)).toMatch(/^(?=.*X1234567)(?=.*Chef’s pay)/);

  await call(manager, 'setTemporaryPassword', { userId: captain.id, password: randomUUID() });
  await save(manager, 'users', captain.id, { active: false });
  await switchedOff.context().setOffline(false);
  for (const phone of [online, switchedOff]) {
    await expect(phone.getByText('You were signed out because your password or access')).toBeVisible();
    expect(await storedOn(phone)).not.toMatch(/X1234567|Chef’s pay|Irish/);
  }
});
