import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import { pressButton, selectOption } from '../../../test/renderApp';

function supplyFile({ documents }, text) {
  documents.pickSpreadsheet.mockResolvedValueOnce({
    name: 'stock.csv',
    file: new Blob([text]),
  });
}

async function openImport(text) {
  const services = await openProfileMenuItem(
    await createHttpBusiness(),
    'Import spreadsheet',
  );
  supplyFile(services, text);
  await pressButton('Choose file');
  return services;
}

test('names the cause when a file is refused', async () => {
  await openImport('<html></html>');

  expect(
    await screen.findByText(/^This is not an .xlsx or CSV file/),
  ).toBeOnTheScreen();
});

test("names an error's row, column and cause", async () => {
  await openImport('Name,Unit,Price\nPear,kg,ask');

  await pressButton('Review rows');

  expect(await screen.findByText('Row 2')).toBeOnTheScreen();
  expect(screen.getByText('Column C · Price · “ask”')).toBeOnTheScreen();
  expect(screen.getByText(/^This is not a number/)).toBeOnTheScreen();
});

test('keeps the chosen unit for a corrected file', async () => {
  const services = await openImport('Name,Price\nPear,2\nFig,ask');
  await pressButton('Review rows');
  await selectOption('kg');
  await screen.findByRole('radio', { name: 'New 1' });

  supplyFile(services, 'Name,Price\nPear,2\nFig,9');
  await pressButton('Choose file again');

  expect(await screen.findByText('¥9.00/kg')).toBeOnTheScreen();
});

test('warns that stock without a cost would sell as pure profit', async () => {
  await openImport('Name,Stock,Unit cost\nPear,5 kg,2\nFig,7 kg,');

  await pressButton('Review rows');

  expect(
    await screen.findByText(/^1 product has stock but no cost/),
  ).toBeOnTheScreen();
});
