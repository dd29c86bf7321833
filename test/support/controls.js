export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const heading = (within, name) => within.getByRole('heading', { name, exact: true });

/** Types into the fields with these labels. */
export async function fill(within, values) {
  for (const [label, value] of Object.entries(values))
    await within.getByLabel(label, { exact: true }).fill(value);
}

/** Every key and value in the page's IndexedDB, as one text to search. */
export const storedOn = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        found.push(await Promise.all([done(store.getAllKeys()), done(store.getAll())]));
      }
      database.close();
    }
    return JSON.stringify(found);
  });

/** Slides one finger from the middle of one control to the middle of another, with real touch events. */
export async function dragFinger(from, to) {
  const screen = await from.page().context().newCDPSession(from.page());
  async function touch(type, control) {
    const { x, y, width, height } = await control.boundingBox();
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await touch('touchStart', from);
  await touch('touchMove', to);
  await touch('touchEnd', to);
}

const MOST_TAB_STOPS = 80;

/** Reaches a control with the Tab key alone, and presses Enter on it. */
export async function enterByKeyboard(control) {
  const { keyboard } = control.page();
  const element = await control.elementHandle();
  for (let stops = 0; !(await element.evaluate((node) => node === document.activeElement)); stops += 1) {
    if (stops === MOST_TAB_STOPS) throw new Error(`Tab never reaches ${control}`);
    await keyboard.press('Tab');
  }
  await keyboard.press('Enter');
}

// As the browser's Forward would, which is much quicker than loading the app again.
export const goTo = (page, address) =>
  page.evaluate(async (path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
  }, address);

/** What the page last sent to the printer. */
export const printed = (page) => page.locator('#printed');

/** Gives the import page a file with this content. */
export async function chooseFile(page, name, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
