import { createHttpBusiness } from '../../server/test/support/http-businesses';
import { createFakeServices } from '../../test/fakeServices';
import { FORM_TIMEOUT_MS } from '../../test/fallbackTimeouts.mjs';
import { buildCounterpartyRequest } from '../../test/queuedRecords';
import { configureDeviceStorage } from '../store/deviceStorage';
import { restoreSession } from '../store/session';
import { submitRecord } from './submitRecord';

afterEach(() => jest.useRealTimers());

test('reports a record as pending after FORM_TIMEOUT_MS without a response', async () => {
  configureDeviceStorage(createFakeServices(await createHttpBusiness()));
  await restoreSession();
  jest.useFakeTimers();
  const onResult = jest.fn();
  submitRecord(buildCounterpartyRequest()).then(onResult);

  await jest.advanceTimersByTimeAsync(FORM_TIMEOUT_MS - 1);
  expect(onResult).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ isSynced: false });
});
