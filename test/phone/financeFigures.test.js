import { screen, waitFor } from '@testing-library/react-native';
import { DAY, addDays, formatMonth, monthOf } from '@/domain/dates';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { find, fleetWith, gone, pickDate, shows, today } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

async function startExpense(amount) {
  await press('Add expense');
  await type('Amount', amount);
  await press('Deck', 'radio');
}

test('a fleet card stops at today, and a budget’s percentage names its two amounts', async () => {
  const server = fleetWith({ id: 'diesel' }, { id: 'ahead', vesselId: 'tern', date: addDays(today, 1) });
  const budget = { vesselId: 'halcyon', month: monthOf(today), categoryId: 'deck', baseCurrency: 'EUR' };
  server.put('budgets', { ...budget, id: 'deck', cents: 500_000, updatedAt: 1 });
  await renderApp({ as: 'manager', server });
  await shows('Northern Tern', /Month to date€0\.00/);
  await press('Halcyon');
  await press('Finance');
  expect(await screen.findByText('0% of budget: €0.00 of €5,000.00')).toBeOnTheScreen();
  await press('Dashboard', 'tab');
  await shows('Total', /€250\.00.*0%€0\.00 of €5,000\.00/);
});

test('a date in 1927 is asked about, and such an entry can be found and mended', async () => {
  const { server } = await renderApp({ as: 'captain', path: '/finance' });
  await startExpense('40');
  await pickDate('Date', '1927-03-14');
  await press('Save expense');
  await screen.findByText(/^The date, 14 Mar 1927, is about \d+ years ago\.$/);
  await press('Save anyway');
  await press('Month: Mar 1927');
  await press(formatMonth(today, 'MMM YYYY'), 'radio');
  await press(/^Month:/);
  await press('Mar 1927', 'radio');
  await press('Deck');
  await press('Edit');
  await pickDate('Date', today);
  await press('Save expense');
  await screen.findByText(`It is listed in ${formatMonth(today)}.`);
  await waitFor(() => expect(server.all('expenses')).toMatchObject([{ date: today }]));
});

test('a rate of 92 is asked about before it is saved', async () => {
  const server = fleetWith({ id: 'ice', currency: 'USD' });
  await renderApp({ as: 'manager', server, path: '/finance?tab=dashboard' });
  await press('Set USD rate');
  await type('EUR for 1 USD', '92');
  await press('Save rate');
  await screen.findByText(/^At this rate, US\$1,000\.00 counts as €92,000\.00/);
  await press('Keep editing');
  expect(server.all('fxRates')).toEqual([]);
  await type('EUR for 1 USD', '0.92');
  await press('Save rate');
  await screen.findByText('Rate saved');
});

test('a save that a filter hides says so', async () => {
  await renderApp({ as: 'captain', path: '/finance?category=fuel' });
  await startExpense('40');
  await press('Save expense');
  await shows('Expense saved', /Your filters or search hide it\./);
});

test('on a device whose clock is two days slow, Today is the right day and the user is told', async () => {
  const server = fleetWith();
  const device = Object.assign(createMemoryDevice(server), { clockError: -2 * DAY });
  await renderApp({ as: 'captain', server, device, path: '/finance' });
  await screen.findByText(/This device’s clock is 2 days slow/);
  await startExpense('40');
  await press('Save expense');
  await waitFor(() => expect(server.all('expenses')).toMatchObject([{ date: today }]));
  await find('Today', 'heading');
  await press('Dismiss clock warning');
  await gone(/clock is/);
});
