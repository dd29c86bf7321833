import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@/domain/refusal';
import { downloadFrom } from '@/src/device/share';
import { fleetWith, gone } from './financeHelpers.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

jest.mock('@/src/device/share', () => ({ downloadFrom: jest.fn() }));

/** Asks for the owner's report. The test sets the `job`'s `size` or `failure` when the server is to be done. */
async function askForReport() {
  downloadFrom.mockClear();
  const server = fleetWith();
  const job = { remarks: [], links: 0 };
  server.functions.startExport = () => ({ id: job.remarks.push(server.all('remarks')[0]?.text) });
  server.functions.followExport = ({ cancel }) => {
    job.cancelled ||= cancel;
    if (job.failure) throw new Refusal(job.failure);
    return job.size
      ? { file: { name: 'Report.pdf', size: job.size, url: `link ${(job.links += 1)}` } }
      : { progress: { stage: 'Gathering the files', done: 3, total: 8 } };
  };
  const { connect } = await renderApp({ as: 'manager', server, path: '/finance?tab=close' });
  await press('Owner’s report for Halcyon');
  await type('Your remarks', 'A quiet month.');
  await press('Make PDF');
  await screen.findByText('Gathering the files: 3 of 8');
  return { job, connect };
}

test('an export follows the device’s changes, outlasts a break in the link, and hands a small file over', async () => {
  const { job, connect } = await askForReport();
  await connect('down');
  await screen.findByText('Waiting for the link to return');
  job.size = 40_000;
  await connect('up');
  await gone('Cancel');
  expect([job.remarks, downloadFrom.mock.calls]).toEqual([['A quiet month.'], [['link 1']]]);
});

test('a failure says why and can be tried again, and a large file waits to be fetched by a new link', async () => {
  const { job } = await askForReport();
  job.failure = 'USD rate missing';
  await screen.findByText('USD rate missing');
  Object.assign(job, { failure: undefined, size: 9_000_000 });
  await press('Try again');
  await screen.findByText('“Report.pdf” is ready.');
  expect(downloadFrom).not.toHaveBeenCalled();
  await press(/^Download 9/);
  await waitFor(() => expect(downloadFrom.mock.calls).toEqual([['link 2']]));
});

test('cancelling an export stops the server', async () => {
  const { job } = await askForReport();
  await press('Cancel');
  job.size = 40_000;
  await waitFor(() => expect(job.cancelled).toBe(true));
  expect(downloadFrom).not.toHaveBeenCalled();
});
