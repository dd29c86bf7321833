import { act, screen, waitFor } from '@testing-library/react-native';
import { recordLink } from '@/domain/links';
import { formatWithZone } from '@/domain/vessel/alerts';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { find, gone } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

function raise(server, text, { level = 'critical', ...fields } = {}) {
  const [id, time] = [text.replaceAll(' ', '-'), Date.now() + server.all('alerts').length];
  server.put('alerts', {
    id,
    vesselId: 'halcyon',
    level,
    text,
    raisedBy: 'chef',
    raisedAt: time,
    updatedAt: 1,
    ...fields,
  });
  if (level === 'critical')
    notify(server, id, {
      title: 'Critical alert on Halcyon',
      body: text,
      link: recordLink('alerts', id),
      critical: true,
    });
}

const notify = (server, id, fields) =>
  server.put('notifications', { id, userId: 'captain', createdAt: Date.now(), updatedAt: 1, ...fields });

async function openWithPushes(options) {
  const pushes = { raised: [] };
  const notifier = {
    register() {},
    raise: async ({ body }) => pushes.raised.push(body),
    onOpen(openLink) {
      pushes.tap = (link) => act(async () => void openLink(link));
      return () => {};
    },
  };
  return { ...(await renderApp({ as: 'captain', services: { notifier }, ...options })), pushes };
}

test('of five critical alerts raised while the app was closed, it announces the two that are open', async () => {
  const { server, device } = await openWithPushes();
  screen.unmount();
  for (const text of ['Smoke', 'Leak', 'Blackout']) raise(server, text, { state: 'closed' });
  for (const text of ['Fire', 'Flood']) raise(server, text);
  const { pushes } = await openWithPushes({ server, device, path: '/finance' });
  await waitFor(() => expect(pushes.raised).toEqual(['Fire', 'Flood']));

  for (const [tab, text, count] of [
    ['Crew', 'Fire', 2],
    ['More', 'Flood', 1],
  ]) {
    await press(tab);
    expect(await screen.findAllByText('Critical alert on Halcyon')).toHaveLength(count);
    for (const name of [text, 'Acknowledge', 'Close']) await press(name);
  }
  await gone('Critical alert on Halcyon');
  await press('Feed, 3 unread');
  expect(await screen.findAllByText('Closed: Critical alert on Halcyon')).toHaveLength(3);
});

test('the banner leads to each of many alerts, on whichever vessel', async () => {
  const server = createMemoryFleet();
  for (const text of ['Fire', 'Flood', 'Smoke']) raise(server, text, { vesselId: 'tern' });
  await renderApp({ as: 'manager', server, path: '/documents' });
  for (const name of ['2 more critical alerts', 'Acknowledge', 'Close', 'Acknowledge', 'Close'])
    await press(name);
  expect(await find('Critical alert on Northern Tern')).toHaveTextContent(/Smoke/);
  expect(screen.queryByText(/Fire|Flood/)).toBeNull();
});

test('three newer Info alerts do not push critical ones off Home, and Compliance is not all in order', async () => {
  const server = createMemoryFleet();
  for (const text of ['Fire', 'Flood', 'Smoke', 'Blackout']) raise(server, text);
  for (const text of ['Wet paint', 'Drill', 'Laundry']) raise(server, text, { level: 'info' });
  await renderApp({ as: 'captain', server });
  const levels = async () =>
    (await screen.findAllByText(/^(Critical|Info) · /)).map(({ props }) => props.children[0]).join('');
  expect(await levels()).toBe('CCCC');
  await press('Compliance');
  await screen.findByText('Alerts to see to');
  expect(await levels()).toBe('CCCCIII');
  expect(screen.queryByText('All in order')).toBeNull();
});

test('closing a critical alert asks first, and the alert then shows who did what and when', async () => {
  const server = createMemoryFleet();
  raise(server, 'Fire');
  await renderApp({ as: 'captain', server, path: recordLink('alerts', 'Fire') });
  for (const name of ['Acknowledge', 'Close alert', 'Keep open']) await press(name);
  await waitFor(() => expect(server.get('alerts', 'Fire').state).toBe('acknowledged'));
  await press('Close alert');
  await screen.findByText('Close this critical alert?');
  await press('Close alert');
  await waitFor(() => expect(server.get('alerts', 'Fire').state).toBe('closed'));
  const { ackAt, closedAt } = server.get('alerts', 'Fire');
  expect(screen.getByLabelText('Alert')).toHaveTextContent(
    `Acknowledged byCallum ReidAcknowledged${formatWithZone(ackAt)}Closed byCallum ReidClosed${formatWithZone(closedAt)}`,
    { exact: false },
  );
});

test('raising an alert gives a sign', async () => {
  await renderApp({ as: 'chef' });
  await press('Raise alert');
  await type('What is wrong', 'Loose rail');
  await press('Send alert');
  expect(await screen.findByText('Alert saved')).toBeOnTheScreen();
});

test('a push opens above a half-marked day, which is kept', async () => {
  const { server, pushes } = await openWithPushes({ path: '/hours' });
  await press('Record today');
  await press('Work at 09:00', 'checkbox');
  await act(async () => {
    raise(server, 'Fire');
    notify(server, 'reminder', { title: 'ENG1 expires in 7 days', body: 'Renew it.', link: '/certificates' });
  });
  await waitFor(() => expect(pushes.raised).toHaveLength(2));

  await pushes.tap(recordLink('alerts', 'Fire'));
  for (const name of ['Acknowledge', 'Close']) await press(name);
  await pushes.tap('/certificates');
  await screen.findByText('ENG1 expires in 7 days');
  await press('Open when I finish');
  expect(await find('Work at 09:00', 'checkbox')).toBeChecked();
  await press('Save day');
  await find('Add certificate');
  await waitFor(() => expect(server.all('restDays')[0]?.cells.indexOf('1')).toBe(18));
});
