import { restMonth } from '../../domain/crew/restMonth.js';
import { addDays, datesOfMonth, formatDate, monthOf } from '../../domain/dates.js';
import { restRecordPage } from '../../domain/print/restRecord.js';
import { cellsOf } from '../../domain/rest.js';
import { expect, expectAccessible, expectUpToDate, test, WIDTHS } from '../support/browser.js';
import { button, dragFinger, fill, printed } from '../support/controls.js';
import { pagesOf } from '../support/pdfText.js';
import { chooseFile, photoOf } from '../support/photos.js';

const DANGER = 'rgb(240, 113, 107)';
const cell = (page, time) => page.getByRole('checkbox', { name: `Work at ${time}` });
const ownedBy = ({ id, vesselIds }) => ({ userId: id, vesselIds });

test('acceptance 5: a day with 8 h of rest turns red and the monthly PDF lists it', async ({
  fleet,
  openAs,
}) => {
  const page = await openAs(fleet.crew, { path: '/hours', keepsApp: true });
  await page.context().setOffline(true);
  await button(page, 'Record today').click();
  await dragFinger(cell(page, '06:00'), cell(page, '21:00'));
  // Neither a key on its first cell nor a mouse dragged in from outside may undo that stretch.
  await page.getByText('Tap or drag').dragTo(cell(page, '09:00'));
  for (const key of ['Space', 'Space']) await cell(page, '06:00').press(key);
  await cell(page, '21:30').tap();
  await expect(page.getByRole('dialog')).toContainText('Work16 hRest8 h');
  await expectAccessible(page);
  await button(page, 'Save day').click();

  await expect(page.getByText(formatDate(fleet.today, 'ddd D'), { exact: true })).toHaveCSS('color', DANGER);
  await button(page, 'Monthly PDF').click();
  for (const words of [
    'Halcyon',
    'Anna Bow',
    'Chef',
    `${formatDate(fleet.today)}: Less than 10 h of rest in 24 h`,
    'signature of seafarer',
  ]) {
    await expect(printed(page)).toContainText(words);
  }
  await page.context().setOffline(false);
  await expect.poll(() => fleet.list('restDays')).toMatchObject([{ cells: cellsOf([6, 22]) }]);
});

test('an offline edit to a day that was approved meanwhile fails until it is reopened', async ({
  fleet,
  openAs,
}) => {
  const day = await fleet.put('restDays', {
    ...ownedBy(fleet.crew),
    vesselId: fleet.halcyon.id,
    date: fleet.today,
    cells: cellsOf([8, 17]),
  });
  const crew = await openAs(fleet.crew, { path: '/hours' });
  const captain = await openAs(fleet.captain, { width: 'office', path: `/hours?person=${fleet.crew.id}` });
  await crew.context().setOffline(true);
  await expect(button(crew, 'Sync: Offline')).toBeVisible();
  await button(captain, 'Approve month').click();
  await button(captain, 'Approve').click();
  await expect.poll(() => fleet.get('restDays', day.id)).toHaveProperty('approvedBy');

  await button(crew, 'Record today').click();
  await cell(crew, '17:00').click();
  await button(crew, 'Save day').click();
  await crew.context().setOffline(false);
  await button(crew, 'Sync: 1 failed').click();
  await expect(crew.getByText('Approved by captain; ask to reopen')).toBeVisible();

  await button(captain, 'Reopen month').click();
  await expect.poll(() => fleet.get('restDays', day.id)).not.toHaveProperty('approvedBy');
  await expect(crew.getByText('Not approved')).toBeVisible();
  await button(crew, 'Retry').click();
  await expect.poll(() => fleet.get('restDays', day.id)).toMatchObject({ cells: cellsOf([8, 17.5]) });

  await crew.goto(`/hours?day=${day.id}`);
  for (const name of ['Clear day', 'Clear']) await button(crew, name).click();
  await expect(captain.getByText('Nothing recorded')).toBeVisible();
  for (const name of ['Record today', 'Save day']) await button(crew, name).click();
  await expect(captain.getByText('Not approved')).toBeVisible();
  expect(await fleet.get('restDays', day.id)).toMatchObject({ cells: cellsOf() });
});

test('acceptance 6: a scanned certificate with 20 days left reads expiring and is in the feed', async ({
  fleet,
  openAs,
}) => {
  const page = await openAs(fleet.crew, { path: '/certificates' });
  const expiresOn = addDays(fleet.today, 20);
  const lines = [
    'Security Awareness',
    'Certificate No. 48213',
    'Date of birth: 14 March 1994',
    'Date of issue: 2 June 2022',
    `Valid until: ${formatDate(expiresOn)}`,
  ];
  await button(page, 'Add certificate').click();
  await chooseFile(button(page, 'Scan certificate'), await photoOf(page, lines));
  const read = {
    Type: 'Security awareness',
    Number: '48213',
    'Issued on': '2022-06-02',
    'Expires on': expiresOn,
  };
  for (const [label, value] of Object.entries(read)) {
    await expect(page.getByLabel(label, { exact: true })).toHaveValue(value, { timeout: 60_000 });
  }
  await button(page, 'Save certificate').click();
  await expect(page.getByText('Expiring', { exact: true })).toBeVisible();
  await expectUpToDate(page);
  await page.goto('/feed');
  await expect(page.getByRole('main').getByText('Security awareness expires in 20 days')).toBeVisible();
});

test('scanning a certificate of a type already held renews it', async ({ fleet, openAs }) => {
  const old = await fleet.put('certificates', {
    ...ownedBy(fleet.crew),
    type: 'Advanced fire fighting',
    issuedOn: '2021-01-01',
    expiresOn: addDays(fleet.today, -1),
    remindDays: 30,
  });
  const page = await openAs(fleet.crew, { path: '/certificates' });
  const lines = ['Advanced Fire Fighting', 'Issue date (MM/DD/YYYY): 03/10/2026', 'Valid for 5 years'];
  await button(page, 'Add certificate').click();
  await chooseFile(button(page, 'Scan certificate'), await photoOf(page, lines));
  await button(page, 'Renew').click({ timeout: 60_000 });
  await button(page, 'Save renewal').click();
  await expect
    .poll(() => fleet.list('certificates'))
    .toMatchObject([
      {
        id: old.id,
        issuedOn: '2026-03-10',
        expiresOn: '2031-03-10',
        filePath: expect.stringContaining(old.id),
      },
    ]);
});

test('acceptance 9: a trip cannot end before it starts, while an overlap only warns', async ({
  fleet,
  openAs,
}) => {
  const on = (day) => `${monthOf(fleet.today)}-${day}`;
  await fleet.put('visaTrips', {
    ...ownedBy(fleet.crew),
    country: 'Spain',
    visaType: 'Schengen',
    entryDate: on(10),
    exitDate: on(20),
  });
  const page = await openAs(fleet.crew, { path: '/calendar' });
  await page.getByRole('button', { name: /Spain/ }).click();
  await fill(page, { Exit: on('09') });
  await button(page, 'Save trip').click();
  await expect(page.getByText('Exit must be on or after entry')).toBeVisible();
  expect(await fleet.list('visaTrips')).toMatchObject([{ exitDate: on(20) }]);
  await fill(page, { Exit: on(22) });
  await button(page, 'Save trip').click();

  await button(page, `${formatDate(on(21), 'D MMMM')}, 1 item`).click({ delay: 900 });
  await expect(page.getByText(/overlaps your trip to Spain/)).toBeVisible();
  await fill(page, { Country: 'France', 'Visa type': 'Schengen' });
  await button(page, 'Save trip').click();
  await expect
    .poll(async () => (await fleet.list('visaTrips')).map((trip) => trip.exitDate).sort())
    .toEqual([on(21), on(22)]);

  await page.setViewportSize(WIDTHS.office.viewport);
  await button(page, `${formatDate(on(21), 'D MMMM')}, 2 items`)
    .getByText('Spain')
    .click();
  await expect(page.getByLabel('Country')).toHaveValue('Spain');
});

test('a captain fills in a profile and prints the crew list with no link', async ({ fleet, openAs }) => {
  const page = await openAs(fleet.captain, {
    width: 'office',
    path: `/crew?person=${fleet.crew.id}`,
    keepsApp: true,
  });
  await page.context().setOffline(true);
  await button(page, 'Edit details').click();
  await fill(page, {
    'Family name': '<b>Bow</b>',
    'Date of birth': '1994-03-14',
    'Document number': 'X1234567',
  });
  await button(page, 'Save details').click();
  await button(page, 'Crew list').click();
  await fill(page, { Port: 'Palma', 'Last port of call': 'Antibes' });
  // Chromium makes no PDF while its own print dialog is open.
  await page.evaluate(() => void (window.print = () => (window.printedAs = document.title)));
  await button(page, 'Make PDF').click();
  for (const words of [
    'Port of arrival Palma',
    'Antibes',
    '1Carl HelmCaptain',
    '2<b>Bow</b>Chef14 Mar 1994X1234567',
  ]) {
    await expect(printed(page)).toContainText(words);
  }
  expect(await page.evaluate(() => window.printedAs)).toMatch(/Crew list.*Halcyon/i);
  // A phone's browser prints the page itself, so that has to be the list and nothing of the app.
  const onPaper = async () => (await pagesOf(await page.pdf({ preferCSSPageSize: true }))).join('\f');
  expect(await onPaper()).toMatch(/^[^\f]*Antibes[^\f]*X1234567[^\f]*$/);
  expect(await onPaper()).not.toMatch(/Olga|Offline/);
  await expect.poll(() => page.keyboard.press('Shift').then(() => printed(page).count())).toBe(0);
  await expect(page).toHaveTitle('Crew · Middlewatch');
  await page.context().setOffline(false);
  await expect
    .poll(() => fleet.get('personalDetails', fleet.crew.id))
    .toMatchObject({ documentNumber: 'X1234567' });
});

test('31 days with a violation on every other one print on one page with their signatures', async ({
  page,
}) => {
  const days = datesOfMonth('2026-12').map((date, index) => ({
    date,
    vesselId: 'halcyon',
    cells: index % 4 ? cellsOf([8, 17]) : cellsOf([5, 23]),
  }));
  const posts = [{ vesselId: 'halcyon', rank: 'Chef', startDate: '2026-01-01' }];
  const vessels = new Map([['halcyon', { name: 'Halcyon' }]]);
  const [record] = restMonth({ records: days, posts, vessels }, '2026-12', '2027-01-01');
  const { html } = restRecordPage('Łukasz <b>', record);
  await page.setContent(html);
  expect(record.flagged).toHaveLength(16);
  expect(await pagesOf(await page.pdf({ preferCSSPageSize: true }))).toEqual([
    expect.stringMatching(/Łukasz <b>.*Thu 31.*30 Dec 2026: Less than 10 h.*signature of seafarer/s),
  ]);
});
