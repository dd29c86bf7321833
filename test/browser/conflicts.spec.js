import { startLink } from '../link/proxy.js';
import { expect, expectAccessible, expectUpToDate, test } from '../support/browser.js';
import { button } from '../support/controls.js';

/** Opens the entry's form from its page, lets `change` fill it in, and saves. */
async function edit(page, change) {
  await button(page, 'Edit').click();
  const form = page.getByRole('dialog', { name: 'Edit expense' });
  await change(form);
  await button(form, 'Save expense').click();
  await expect(form).toBeHidden();
}
const typing = (name, text) => (form) => form.getByRole('textbox', { name }).fill(text);

test('two devices’ edits cross: the later shows on both, and the loser can put theirs back', async ({
  fleet,
  openAs,
  baseURL,
}) => {
  const { id } = await fleet.put('expenses', fleet.expense({ cents: 10_000 }));
  const path = `/finance?entry=${id}`;
  const [phoneLink, laptopLink] = await Promise.all([1, 2].map(() => startLink(new URL(baseURL).port)));
  const phone = await openAs(fleet.captain, { path, proxy: phoneLink.proxy });
  const laptop = await openAs(fleet.captain, { path, width: 'office', proxy: laptopLink.proxy });
  const expectStored = (values) => expect.poll(() => fleet.get('expenses', id)).toMatchObject(values);

  await test.step('the earlier edit arrives last', async () => {
    phoneLink.cut();
    await edit(phone, typing('Amount', '110'));
    await edit(laptop, typing('Amount', '120'));
    await expectStored({ cents: 12_000 });
    phoneLink.restore();
    await expect(phone.getByRole('dialog')).toContainText('Amount, yours€110.00Amount, kept€120.00');
    await expectAccessible(phone);
    await edit(phone, async (form) => {
      await expect(form.getByRole('textbox', { name: 'Amount' })).toHaveValue('120.00');
      await typing('Note', 'Tender')(form);
    });
    await expectStored({ cents: 12_000, note: 'Tender' });
    await button(phone, 'Dismiss').click();
    await expect(laptop.getByText('Amount, yours')).toBeHidden();
  });

  await test.step('the earlier edit arrives first', async () => {
    laptopLink.cut();
    await edit(phone, (form) => form.getByRole('radio', { name: 'GBP' }).click());
    await expectStored({ currency: 'GBP' });
    await edit(laptop, typing('Amount', '€585'));
    laptopLink.restore();
    await expectStored({ cents: 58_500, currency: 'EUR' });

    await phone.goto('/feed');
    await phone.getByRole('main').getByText('A later edit replaced yours').click();
    const sheet = phone.getByRole('dialog', { name: 'Pending changes' });
    await expect(sheet).toContainText('Amount, yours£120.00Amount, kept€585.00');
    await button(sheet, 'Put mine back').click();
    await expectStored({ cents: 12_000, currency: 'GBP' });
    await expectUpToDate(laptop);
    await expect(laptop.getByRole('row', { name: /Tender.*£120\.00/ })).toBeVisible();
  });
  for (const link of [phoneLink, laptopLink]) link.stop();
});
