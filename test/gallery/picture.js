import { axeFaults, expect } from '../support/browser.js';
import { spillsOn } from '../support/spills.js';

export async function picture(page, folder, name) {
  await expect(page.getByRole('status').getByText(/^(Loading|Fetching)/)).toHaveCount(0);
  expect.soft(await axeFaults(page), name).toEqual([]);
  expect.soft(await spillsOn(page), name).toEqual([]);
  await page.screenshot({ path: `test-results/gallery/${folder}/${name}.png` });
}
