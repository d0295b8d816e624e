import { screen, waitFor } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { insertExport } from '../../../server/test/support/stored-exports';
import { createCounterparty } from '../../../server/test/support/trades';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import { pressButton, selectOption } from '../../../test/renderApp';

const ATTACHMENT_HEADERS = {
  'content-disposition': "attachment; filename*=UTF-8''a.xlsx",
  'content-length': '100',
};

async function openStoredExport(fields) {
  const business = await createHttpBusiness();
  await insertExport(business, fields);
  return openProfileMenuItem(business, 'Export');
}

async function waitForSharedFileName({ shareFile }) {
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return shareFile.mock.lastCall[0].fileName;
}

test('exports a period and shares its file', async () => {
  const { files } = await openProfileMenuItem(
    await createHttpBusiness(),
    'Export',
  );
  await selectOption('One period');
  await selectOption('This year');

  await pressButton('Export to Excel');
  await pressButton('Share file');

  expect(await waitForSharedFileName(files)).toMatch(
    /^Books_.+-01-01_\d+-12-31\.xlsx$/,
  );
});

test('cancels a running export', async () => {
  await openStoredExport({
    status: 'running',
    writtenRowCount: 1000,
    totalRowCount: 4000,
  });
  await screen.findByText('1,000 of 4,000 rows');

  await pressButton('Cancel export');

  expect(
    await screen.findByRole('button', { name: 'Export to Excel' }),
  ).toBeOnTheScreen();
});

test("explains the server's refusal of a download", async () => {
  await openStoredExport({ status: 'completed' });

  await pressButton('Share file');

  expect(
    await screen.findByText(/This file is no longer kept/),
  ).toBeOnTheScreen();
});

test.each([
  [
    'a truncated file',
    { headers: ATTACHMENT_HEADERS, sizeBytes: 40 },
    /Free some storage/,
  ],
  [
    "a captive portal's page",
    { headers: {}, sizeBytes: 100 },
    /needs a connection/,
  ],
])('does not share %s', async (_description, download, expectedMessage) => {
  const { files } = await openStoredExport({ status: 'completed' });
  files.downloadFile.mockResolvedValue({ status: 200, ...download });

  await pressButton('Share file');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(files.shareFile).not.toHaveBeenCalled();
});

test('cancels a download without an error', async () => {
  const { files } = await openStoredExport({ status: 'completed' });
  files.downloadFile.mockImplementation(
    ({ signal }) =>
      new Promise(resolve =>
        signal.addEventListener('abort', () => resolve(null)),
      ),
  );
  await pressButton('Share file');

  await pressButton('Cancel download');

  await screen.findByRole('button', { name: 'Share file' });
  expect(screen.queryByText('The file could not be shared')).toBeNull();
});

test('shares a statement as a spreadsheet', async () => {
  const business = await createHttpBusiness();
  await createCounterparty(business);
  const { files } = await openProfileMenuItem(
    business,
    'Customers and suppliers',
  );
  await pressButton(/Golden Wok/);
  await pressButton('Statement');

  await pressButton('Export to Excel');

  expect(await waitForSharedFileName(files)).toMatch(/^Statement_Golden Wok_/);
});
