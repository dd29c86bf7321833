import { readFile } from 'node:fs/promises';
import { zipSync } from 'fflate';
import { textPdf } from '../../dev/sample/pdf.js';
import { expect, expectAccessible, expectUpToDate, test } from '../support/browser.js';
import { button, fill, goTo } from '../support/controls.js';
import { chooseFile, photoOf, keepRecogniser } from '../support/photos.js';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const reads = (page, name, value) => expect(field(page, name)).toHaveValue(value, { timeout: 90_000 });
const fixture = (name) => new URL(`./files/${name}`, import.meta.url).pathname;
const fileOf = (name, bytes) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });

async function saveCopy(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save a copy').click()]);
  return [download.suggestedFilename(), await readFile(await download.path())];
}

/** `how` is `drop` or `paste`. */
const handOver = (page, how, { name, buffer }) =>
  page.evaluate(
    ([type, fileName, bytes]) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], fileName));
      const Event = type === 'drop' ? DragEvent : ClipboardEvent;
      document.body.dispatchEvent(
        new Event(type, { bubbles: true, dataTransfer: data, clipboardData: data }),
      );
    },
    [how, name, [...buffer]],
  );

test('a browser that has never scanned reads a pile with no link, and through a restart', async ({
  fleet,
  openAs,
}) => {
  await fleet.put('expenses', fleet.expense({ id: 'earlier', supplier: 'Gull Stores' }));
  const page = await openAs(fleet.captain, { width: 'office', path: '/finance', keepsApp: true });
  const slip = (total) => ['GULL STORES', `Date ${fleet.today}`, `Total ${total} EUR`, `Visa ${total} EUR`];
  const sideways = await photoOf(page, slip('12.40'), { sideways: true });
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('vendor')).keys()).length), {
      timeout: 60_000,
    })
    .toBe(3);
  await page.context().setOffline(true);

  await handOver(page, 'drop', sideways);
  await button(page, 'Check receipts').click();
  await handOver(
    page,
    'paste',
    fileOf('terms', textPdf('Terms', ['Goods stay ours until they have been paid for in full'])),
  );
  await chooseFile(button(page, 'Add receipts'), [
    await photoOf(page, slip('86.00')),
    sideways,
    fileOf('note.pdf', 'Dear Sir'),
  ]);
  await expect(page.getByRole('dialog')).toContainText(
    /2 files left out.*in the pile already.*note\.pdf: Choose a photo or a PDF/s,
  );
  await button(page, 'Close').click();

  await reads(page, 'Amount', '12.40');
  const isWide = () =>
    page.getByAltText('Receipt').evaluate((image) => image.naturalWidth > image.naturalHeight);
  await expect.poll(isWide).toBe(true);
  await button(page, 'Turn').click();
  await expect.poll(isWide).toBe(false);
  await expectAccessible(page);
  await button(page, 'Save expense').click();
  await expect(page.getByText('€12.40 saved')).toBeVisible();

  await page.reload();
  await button(page, 'Join to the one before').click();
  await reads(page, 'Amount', '86.00');
  await button(page, 'Save expense').click();
  await expect(page.getByText('All checked')).toBeVisible();
  await page.context().setOffline(false);
  await expectUpToDate(page);

  const [first, second] = (await fleet.list('expenses')).sort((a, b) => a.cents - b.cents);
  expect([first, second]).toMatchObject([
    { kind: 'expense', cents: 1240, supplier: 'Gull Stores', morePages: [expect.stringMatching(/\.pdf$/)] },
    { cents: 8600, date: fleet.today, categoryId: first.categoryId },
  ]);
  await goTo(page, `/finance?entry=${first.id}`);
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await expect(page.locator('canvas')).toBeVisible();
  expect((await saveCopy(page))[0]).toBe(`${fleet.today} Gull Stores 12.40 EUR page 2.pdf`);
});

test('an office’s ordinary files are read, or kept', async ({ fleet, openAs }) => {
  const page = await openAs(fleet.captain, { width: 'office', path: '/finance', keepsApp: true });
  await keepRecogniser(page);
  await button(page, 'Add expense').first().click();
  for (const name of ['receipt.heic', 'scan.tiff', 'password.pdf']) {
    await chooseFile(button(page, 'Add receipt photo'), fixture(name));
    if (name === 'password.pdf') {
      await button(page, 'View Receipt').click();
      await fill(page, { 'PDF password': '1234' });
      await page.keyboard.press('Enter');
      await expect(page.locator('canvas')).toBeVisible();
      await page.keyboard.press('Escape');
    }
    await reads(page, 'Amount', '184.80');
    await reads(page, 'Supplier', 'Northquay Chandlery Ltd');
    await button(page, 'Remove Document').click();
    await reads(page, 'Amount', '');
  }
  await chooseFile(button(page, 'Add receipt photo'), fixture('japanese.pdf'));
  await reads(page, 'Amount', '1250.00');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();

  const workbook = fileOf('Stores', zipSync({ 'xl/workbook.xml': Buffer.from('<workbook/>') }));
  await button(page, 'Documents').click();
  await button(page, 'Add document').first().click();
  await chooseFile(button(page, 'Attach a photo or PDF'), workbook);
  await fill(page, { Folder: 'Orders' });
  await button(page, 'Save document').click();
  await expect.poll(() => fleet.list('documents')).toHaveLength(1);
  const [{ id }] = await fleet.list('documents');
  const office = await openAs(fleet.manager, { width: 'office', path: `/documents?document=${id}` });
  expect(await saveCopy(office)).toEqual(['Stores.xlsx', workbook.buffer]);
});
