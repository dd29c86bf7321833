import { screen, waitFor } from '@testing-library/react-native';
import { addMonths, monthOf } from '@/domain/dates';
import { budgets } from '@/domain/tables/planning';
import { find, fleetWith, gone, shows, today } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

const year = Number(today.slice(0, 4));

function setBudget(server, month, categoryId, cents) {
  const budget = { vesselId: 'halcyon', month, categoryId, cents, baseCurrency: 'EUR', updatedAt: 1 };
  server.put('budgets', { ...budget, id: budgets.idOf(budget) });
}

test('all missing rates are set on one screen, either way round, and one is removed', async () => {
  const server = fleetWith(
    { id: 'a', currency: 'TRY', cents: 100_000, charged: { cents: 2700, currency: 'EUR' } },
    { id: 'b', currency: 'TRY', cents: 200_000 },
    { id: 'c', currency: 'IDR', cents: 172_500_000_000 },
  );
  await renderApp({ as: 'manager', server, path: '/finance?tab=dashboard' });
  await press('Set 2 rates');
  expect(await screen.findByLabelText('EUR for 1 TRY')).toHaveDisplayValue('0.027');
  await type('IDR for 1 EUR', '17,250');
  await press('Save rates');
  await shows('Total in EUR', /€100,080\.98/);

  await press('More', 'tab');
  await press('Rates', 'radio');
  await press(/1 IDR = 0\.000057971 EUR/);
  expect(await screen.findByLabelText('IDR for 1 EUR')).toHaveDisplayValue('17250.00');
  await press('Remove rate');
  await press('Remove');
  await find('Set IDR rate');
});

test('a year is planned from last year, a spread figure and pasted cells, and saved in one go', async () => {
  const server = fleetWith({ id: 'a', date: `${year - 1}-03-05`, cents: 24_950 });
  setBudget(server, `${year - 1}-11`, 'fuel', 70_000);
  setBudget(server, `${year}-06`, 'berthing', 100);
  for (const id of ['fuel', 'berthing']) server.put('categories', { id, department: 'Voyage' });
  await renderApp({ as: 'manager', server, path: '/finance?tab=plan' });
  await press('Halcyon');
  await press(`Copy ${year - 1}’s budget`);
  await press(`Copy ${year - 1}’s spending`);
  await press('Fill Deck');
  await type('Amount in EUR', '12,000');
  await press('Spread over the months', 'radio');
  await press('Fill row');
  await type('Berthing, May', '500\t\t700\n');
  await press('Dashboard', 'tab');
  await press('More', 'tab');
  await press('Year’s plan', 'radio');
  await screen.findByText('Not saved yet: 16 new, 1 removed');
  await press('Save budgets');
  await gone(/Not saved yet/);

  const planned = (id) =>
    server
      .all('budgets')
      .filter(({ categoryId, month, deletedAt }) => categoryId === id && month > `${year}` && !deletedAt)
      .map(({ month, cents }) => `${month.slice(5)} ${cents}`)
      .sort();
  await waitFor(() => expect(planned('berthing')).toEqual(['05 50000', '07 70000']));
  expect(planned('fuel')).toEqual(['03 25000', '11 70000']);
  expect(planned('deck')).toMatchObject({ length: 12, 11: '12 100000' });
});

test('budgets add up by department, reach months ahead, and ask before "12 months" replaces one', async () => {
  const server = fleetWith({ id: 'a' }, { id: 'b', categoryId: 'berthing', cents: 5000 });
  for (const id of ['fuel', 'berthing']) {
    server.put('categories', { id, department: 'Voyage' });
    setBudget(server, monthOf(today), id, 20_000);
  }
  setBudget(server, addMonths(monthOf(today), 3), 'fuel', 90_000);
  await renderApp({ as: 'manager', server, path: '/finance?tab=budgets' });
  await press('Halcyon');
  await shows('Voyage', /75%€300\.00 of €400\.00/);
  await press('Fuel');
  await press('12 months', 'radio');
  await press('Save budget');
  await screen.findByText(/^This replaces 1 later budget: \w+ \d+ €900\.00\.$/);
  await press('Keep editing');
  await press('Close');
  await press('Discard');
  for (let step = 0; step < 3; step += 1) await press('Next month');
  await shows('Fuel', /€0\.00 of €900\.00/);
});
