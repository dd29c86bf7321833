import { addressOf, PROJECT_ID } from '../../dev/addresses.js';
import { textPdf } from '../../dev/sample/pdf.js';
import { HOUR } from '../../domain/dates.js';
import { expect, expectAccessible, expectUpToDate, test } from '../support/browser.js';
import { call, signIn } from '../support/calls.js';
import { button, fill, storedOn } from '../support/controls.js';
import { chooseFile } from '../support/photos.js';
import { setWeatherFault } from '../support/standins.js';

const radio = (within, name) => within.getByRole('radio', { name });
const pdfFile = (buffer) => ({ name: 'Fire plan.pdf', mimeType: 'application/pdf', buffer });

async function statusOfDirectRead(person, path) {
  const url = `${addressOf('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents/organisations/${person.orgId}/${path}`;
  return (await fetch(url, { headers: { authorization: `Bearer ${(await signIn(person)).idToken}` } }))
    .status;
}

test('acceptance 7: a document for one crew member is hidden from another, and leaves with their access', async ({
  fleet,
  openAs,
}) => {
  const captain = await openAs(fleet.captain, { width: 'office', path: '/documents' });
  await button(captain, 'Add document').click();
  const attach = captain.getByRole('button', { name: 'Attach a photo or PDF' });
  await chooseFile(attach, pdfFile(Buffer.alloc(27_000_000)));
  await expect(captain.getByRole('alert')).toContainText('25 MB');
  await chooseFile(attach, pdfFile(textPdf('Fire plan', [])));
  await fill(captain, { Folder: 'Plans' });
  await captain.getByRole('checkbox', { name: 'Anna Bow' }).click();
  await button(captain, 'Save document').click();
  await expect.poll(() => fleet.list('documents')).toHaveLength(1);
  const [{ id, filePath }] = await fleet.list('documents');

  const ben = await openAs(fleet.otherCrew, { width: 'office', path: `/documents?document=${id}` });
  await expect(ben.getByText('This is not available')).toBeVisible();
  expect(await storedOn(ben)).not.toContain('Fire plan');
  expect(await statusOfDirectRead(fleet.crew, `documents/${id}`)).toBe(200);
  expect(await statusOfDirectRead(fleet.otherCrew, `documents/${id}`)).toBe(403);
  await expect(call(fleet.otherCrew, 'signDownload', { path: filePath })).rejects.toMatchObject({
    status: 'PERMISSION_DENIED',
  });

  const anna = await openAs(fleet.crew, {
    width: 'office',
    path: `/documents?document=${id}`,
    keepsApp: true,
  });
  await expect(anna.locator('canvas')).toBeVisible();
  await anna.context().setOffline(true);
  await anna.reload();
  await expect(anna.locator('canvas')).toBeVisible();

  await captain.getByRole('row', { name: 'Fire plan' }).click();
  await captain.getByRole('checkbox', { name: 'Anna Bow' }).click();
  await expect.poll(() => fleet.get('documents', id)).toMatchObject({ allowedUserIds: [] });
  await anna.context().setOffline(false);
  await expect(anna.getByText('This is not available')).toBeVisible();
  await expect.poll(() => storedOn(anna)).not.toContain(filePath.split('/').at(-1));
});

test('acceptance 8: a high risk cannot be saved without controls', async ({ fleet, openAs }) => {
  const page = await openAs(fleet.captain, { path: '/compliance?tab=risks' });
  await button(page, 'Add risk assessment').click();
  await fill(page, { Task: 'Working aloft', Hazards: 'A fall' });
  await radio(page.getByRole('radiogroup', { name: 'Likelihood' }), '5').click();
  await radio(page.getByRole('radiogroup', { name: 'Severity' }), '4').click();
  await button(page, 'Save risk assessment').click();
  await expect(page.getByText('Controls required for high risk')).toBeVisible();
  await expect(page.getByText('20 · High')).toBeVisible();
  await expectAccessible(page);

  await fill(page, { Controls: 'Harness' });
  await button(page, 'Save risk assessment').click();
  await expect.poll(() => fleet.list('riskAssessments')).toMatchObject([{ controls: 'Harness' }]);
});

test('acceptance 10: a critical alert is pushed to the manager, and the push opens it', async ({
  fleet,
  openAs,
}) => {
  const [captain, manager] = await Promise.all([
    openAs(fleet.captain),
    openAs(fleet.manager, { width: 'office', path: '/finance', timezoneId: 'America/Antigua' }),
  ]);
  await button(manager, 'Add expense').click();
  await fill(manager, { Amount: '250' });
  await captain.context().setOffline(true);
  await button(captain, 'Raise alert').click();
  await radio(captain, 'Critical').click();
  await fill(captain, { 'What is wrong': 'Fire in the galley' });
  await button(captain, 'Send alert').click();
  await expect(captain.getByText(/Nobody has been told yet/)).toBeVisible();

  await captain.context().setOffline(false);
  await button(manager, 'Critical alert on Halcyon Fire in the galley').click({ timeout: 45_000 });
  const alert = manager.getByRole('dialog', { name: 'Alert' });
  await expect(alert).toContainText(/Fire in the galley.*Carl Helm.*UTC-04:00/);
  await expect(captain.getByText(/Nobody has been told yet/)).toBeHidden();
  await button(manager, 'Acknowledge').click();
  await expect(captain.getByText('Acknowledged')).toBeVisible();
  await expect(captain.getByText('Critical alert on Halcyon')).toBeHidden();
  await button(alert, 'Close').click();
  await expect(manager.getByLabel('Amount', { exact: true })).toHaveValue(/^250/);
});

test('a procedure’s attachment is fetched ahead once a login page is out of the way, and opens offline', async ({
  fleet,
  openAs,
}) => {
  const page = await openAs(fleet.crew, { path: '/compliance?tab=procedures', keepsApp: true });
  const bucket = `${addressOf('bucket')}/**`;
  const headers = { 'access-control-allow-origin': '*' };
  await page.context().route(bucket, (route) => route.fulfill({ headers, body: '<h1>Marina Wi-Fi</h1>' }));
  const path = await fleet.putFile('procedures', 'fire', textPdf('Muster list', []), 'pdf');
  await fleet.put('procedures', {
    id: 'fire',
    vesselId: fleet.halcyon.id,
    title: 'Fire',
    body: 'Muster',
    attachments: [path],
    attachmentNames: [{ path, name: 'Muster list.pdf' }],
  });
  await page.getByRole('button', { name: /Fire.*To fetch/ }).click();
  await button(page, 'View Muster list.pdf').click();
  await expect(page.getByText(/If it has a login page/)).toBeVisible();
  await expect(page.getByText('Syncing · 1 file')).toBeVisible();

  await page.context().unroute(bucket);
  await page.reload();
  await expectUpToDate(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText('On this device')).toBeVisible();
  await button(page, 'View Muster list.pdf').click();
  await expect(page.locator('canvas')).toBeVisible();
});

test('acceptance 11: going ashore shows on another device within 10 s', async ({ fleet, openAs }) => {
  const [anna, ben] = await Promise.all(
    [fleet.crew, fleet.otherCrew].map((person) => openAs(person, { path: '/presence' })),
  );
  await expect(ben.getByText('Anna Bow')).toBeVisible();
  await expect(ben.getByRole('button', { name: 'Anna Bow' })).toHaveCount(0);
  await anna.getByRole('button', { name: 'Anna Bow' }).click();
  await radio(anna, 'Ashore').click();
  await expect(ben.getByRole('main')).toContainText('Anna BowCrewAshorejust now', { timeout: 10_000 });
});

test('acceptance 12: with the weather service down, the last snapshot shows its age and Home still works', async ({
  fleet,
  openAs,
}) => {
  const { id } = fleet.halcyon;
  const geolocation = { latitude: 17.04, longitude: -61.76 };
  await setWeatherFault(geolocation.latitude, geolocation.longitude, 'error');
  await fleet.change('vessels', id, { lastLat: 17.041, lastLon: -61.76, positionAt: Date.now() - 7 * HOUR });
  await fleet.put('weather', {
    id,
    vesselId: id,
    fetchedAt: Date.now() - 3 * HOUR,
    tempC: 27,
    windKn: 38,
    windDir: 70,
  });
  const page = await openAs(fleet.captain, { geolocation, permissions: ['geolocation'] });
  await expect(page.getByText('Last known 3 h ago')).toBeVisible();
  await expect(page.getByText('ENE 38 kn')).toBeVisible();

  await button(page, 'Status: In port').click();
  await radio(page, 'Underway').click();
  await button(page, 'I am aboard: share position').click();
  await expect.poll(() => fleet.get('vessels', id)).toMatchObject({ status: 'underway', lastLat: 17.04 });

  await setWeatherFault(geolocation.latitude, geolocation.longitude);
  await page.reload();
  await expectUpToDate(page);
  await expect(page.getByText('Updated just now')).toBeVisible();
});
