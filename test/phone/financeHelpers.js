import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { localDate } from '@/domain/dates';
import { createMemoryFleet } from '../fakes/memoryFleet.js';

export const today = localDate(Date.now());

export const find = (name, role = 'button') => screen.findByRole(role, { name });
export const shows = (name, text) =>
  waitFor(() => expect(screen.getByRole('button', { name })).toHaveTextContent(text));
export const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

export function fleetWith(...entries) {
  const server = createMemoryFleet();
  const usual = {
    vesselId: 'halcyon',
    kind: 'expense',
    categoryId: 'fuel',
    cents: 25_000,
    currency: 'EUR',
    date: today,
    createdBy: 'captain',
    updatedAt: 1,
  };
  server.put(
    'expenses',
    entries.map((entry) => ({ ...usual, ...entry })),
    1,
  );
  return server;
}

export const pickDate = async (label, date) =>
  fireEvent(await screen.findByLabelText(label), 'valueChange', {}, new Date(`${date}T12:00`));
