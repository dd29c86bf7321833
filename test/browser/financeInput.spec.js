import { addMonths, monthOf } from '../../domain/dates.js';
import { expect, expectUpToDate, test } from '../support/browser.js';
import { button, fill, storedOn } from '../support/controls.js';
import { radio, row, tab, textbox } from './financeControls.js';

test('each tab keeps its own draft, and that of a closed tab is taken up', async ({ fleet, openAs }) => {
  const first = await openAs(fleet.captain, { width: 'office' });
  async function openTab(path, opener, values = {}) {
    const page = await first.context().newPage();
    await page.goto(path);
    await expectUpToDate(page);
    if (opener) await button(page, opener).click();
    for (const label of Object.keys(values)) await expect(textbox(page, label)).toHaveValue('');
    await fill(page, values);
    for (const text of Object.values(values)) await expect.poll(() => storedOn(page)).toContain(text);
    return page;
  }
  async function saveExpense(page) {
    await radio(page, 'Fuel').click();
    await button(page, 'Save expense').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  const saved = (table, field) =>
    expect.poll(async () => (await fleet.list(table)).map((record) => record[field]).sort());

  const closing = await openTab('/finance', 'Add expense', { Amount: '11.11' });
  const staying = await openTab('/finance', 'Add expense', { Amount: '22.22' });
  await closing.close();
  const heir = await openTab('/finance');
  await expect(textbox(heir, 'Amount')).toHaveValue('11.11');
  for (const page of [staying, heir]) await saveExpense(page);
  await saved('expenses', 'cents').toEqual([1111, 2222]);

  const procedure = (values) => openTab('/compliance?tab=procedures', 'Add procedure', values);
  const left = await procedure({ Title: 'Bunkering', Text: 'Plug the scuppers' });
  const open = await procedure({ Title: 'Rounds', Text: 'Hourly' });
  await left.close();
  for (const page of [await procedure(), open]) await button(page, 'Save procedure').click();
  await saved('procedures', 'title').toEqual(['Bunkering', 'Rounds']);
});

test('a double click or double tap restores one entry, and leaves a new form open and in focus', async ({
  fleet,
  openAs,
}) => {
  await fleet.putAll(
    'expenses',
    [1, 2, 3, 4, 5].map((age) => fleet.expense({ deletedAt: Date.now() - age })),
  );
  const page = await openAs(fleet.manager, { width: 'office', hasTouch: true, path: '/finance?tab=deleted' });
  const restore = button(page, 'Restore');
  // Each second half comes once the first has had its effect, and is stamped as following closely.
  const input = await page.context().newCDPSession(page);
  async function twice(press, control, effect) {
    const { x, y, width, height } = await control.boundingBox();
    const [place, timestamp] = [{ x: x + width / 2, y: y + height / 2 }, Date.now() / 1000];
    await press(place, timestamp, 1);
    await effect();
    await press(place, timestamp + 0.2, 2);
  }
  async function click(place, timestamp, clickCount) {
    for (const type of ['mousePressed', 'mouseReleased'])
      await input.send('Input.dispatchMouseEvent', { type, ...place, button: 'left', clickCount, timestamp });
  }
  async function tap(place, timestamp) {
    await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [place], timestamp });
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }

  await twice(click, restore.first(), () => expect(restore).toHaveCount(4));
  await twice(tap, restore.nth(1), () => expect(restore).toHaveCount(3));
  await tab(page, 'Transactions').click();
  await expectUpToDate(page);
  await expect(row(page, '€250.00')).toHaveCount(2);

  await button(page, 'Previous month').dblclick();
  await expect(page).toHaveURL(new RegExp(`month=${addMonths(monthOf(fleet.today), -2)}`));
  await twice(click, button(page, 'Add expense'), () => expect(textbox(page, 'Amount')).toBeFocused());
  await page.keyboard.type('40');
  await expect(textbox(page, 'Amount')).toHaveValue('40');
});
