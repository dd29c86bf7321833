import { textPdf } from '../../dev/sample/pdf.js';
import { addDays } from '../../domain/dates.js';
import { parseFilePath } from '../../domain/files.js';
import { expect, expectAccessible, expectUpToDate, submitSignIn, test } from '../support/browser.js';
import { button, fill, heading, storedOn } from '../support/controls.js';
import { createFleet } from '../support/fleet.js';

async function logOffline(page, values) {
  await page.context().setOffline(true);
  await button(page, 'Add expense').click();
  await fill(page.getByRole('dialog'), values);
  await page.getByRole('radio', { name: 'Fuel' }).click();
  await button(page, 'Save expense').click();
  await expect(page.getByText('1 pending')).toBeVisible();
}

test('acceptance 1: a new organisation adds its first vessel from the empty Fleet', async ({ openAs }) => {
  const fleet = await createFleet({ empty: true });
  const page = await openAs(fleet.manager);
  await expect(heading(page, 'Fleet')).toBeVisible();
  await button(page, 'Add your first vessel').click();

  await fill(page, { Name: 'Aurora', 'IMO number': '9074728' });
  await expect(page.getByText('The check digit does not match')).toBeVisible();
  await fill(page, { 'IMO number': 'IMO 9074729' });
  await expectAccessible(page);
  await button(page, 'Save vessel').click();

  await expect(heading(page, 'Fleet')).toBeVisible();
  await expect(page.getByRole('button', { name: /Aurora/ })).toBeVisible();
  await expect(button(page, 'Add your first vessel')).toBeHidden();
  await expect.poll(() => fleet.list('vessels')).toMatchObject([{ name: 'Aurora', imo: '9074729' }]);
});

test('a captain who rotates off loses the vessel’s records and files, and still delivers last week’s', async ({
  fleet,
  openAs,
}) => {
  const receiptPath = await fleet.putFile('expenses', 'bunkers', textPdf('Bunkers', []), 'pdf');
  await fleet.put('expenses', fleet.expense({ id: 'bunkers', note: 'Bunkers at Palma', receiptPath }));
  const [online, atSea, manager] = await Promise.all([
    openAs(fleet.captain, { width: 'office', path: '/finance?entry=bunkers' }),
    openAs(fleet.captain, { path: '/finance' }),
    openAs(fleet.manager, { width: 'office', path: `/admin?tab=people&person=${fleet.captain.id}` }),
  ]);
  const { name: fileName } = parseFilePath(receiptPath);
  // Once in the record and once as the stored file's own name.
  await expect.poll(async () => (await storedOn(online)).split(fileName).length - 1).toBeGreaterThan(1);
  await logOffline(atSea, { Amount: '86,40', Date: addDays(fleet.today, -7) });

  await expectAccessible(manager);
  await manager.getByRole('button', { name: /Halcyon.*Captain, from/ }).click();
  await button(manager, 'End now').click();
  await button(manager, 'End assignment').click();

  await expect(online.getByText('Bunkers at Palma')).toHaveCount(0);
  await expect.poll(() => storedOn(online)).not.toMatch(new RegExp(`Bunkers at Palma|${fileName}`));

  await atSea.context().setOffline(false);
  await expectUpToDate(atSea);
  expect(await fleet.list('expenses', [['cents', '==', 8640]])).toHaveLength(1);
  await expect.poll(() => storedOn(atSea)).not.toContain('Bunkers at Palma');
});

test('deactivation ends the session and wipes the cache, and unsent work outlasts it', async ({
  fleet,
  openAs,
}) => {
  const [crew, captain] = await Promise.all([
    openAs(fleet.crew, { path: '/finance' }),
    openAs(fleet.captain, { path: `/admin?tab=people&person=${fleet.crew.id}` }),
  ]);
  await expect.poll(() => storedOn(crew)).toContain('Ben Cleat');
  await logOffline(crew, { Amount: '12.50' });

  await button(captain, 'Deactivate').click();
  await button(captain.getByRole('dialog', { name: 'Deactivate Anna Bow?' }), 'Deactivate').click();
  await expect.poll(() => fleet.get('users', fleet.crew.id)).toMatchObject({ active: false });
  await crew.context().setOffline(false);
  await expect(crew.getByText('This account has been deactivated')).toBeVisible();
  expect(await storedOn(crew)).not.toContain('Ben Cleat');
  expect(await fleet.list('expenses')).toEqual([]);

  await button(captain, 'Reactivate').click();
  await expect.poll(() => fleet.get('users', fleet.crew.id)).toMatchObject({ active: true });
  await submitSignIn(crew, fleet.crew);
  await expect.poll(() => fleet.list('expenses')).toMatchObject([{ cents: 1250 }]);
});
