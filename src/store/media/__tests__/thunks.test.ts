import { buildBodyEntry } from '../../../../test/builders/rows';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createTestStore, type TestRows } from '../../../../test/support/createTestStore';
import { getErrorCode } from '../../../api/errors';
import type { UploadFile } from '../../../services/upload';
import { selectToken } from '../../session/selectors';
import { uploadFormCheck, uploadPhoto } from '../thunks';

const FILE = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg' };

function createStore(uploadFile: UploadFile, rows?: TestRows) {
  return createTestStore({
    rows,
    today: '2026-06-22',
    services: createFakeServices({ uploadFile }),
  });
}

function respondWith(status: number, body: string): jest.MockedFunction<UploadFile> {
  return jest.fn().mockResolvedValue({ status, body });
}

async function getUploadErrorCode(uploadFile: UploadFile): Promise<string | null> {
  const result = await createStore(uploadFile).dispatch(uploadFormCheck('squat', FILE, {}));
  return 'error' in result ? getErrorCode(result.error) : null;
}

test('a photo is sent with the body forecast', async () => {
  const uploadFile = respondWith(201, '{}');
  const bodyEntry = [
    buildBodyEntry('2026-06-08', 94),
    buildBodyEntry('2026-06-15', 87),
    buildBodyEntry('2026-06-22', 80),
  ];

  await createStore(uploadFile, { bodyEntry }).dispatch(uploadPhoto(FILE, {}));

  expect(uploadFile.mock.lastCall?.[0].fields).toEqual({
    date: '2026-06-22',
    forecastDate: '2026-07-20',
    forecastWeightKg: '52',
    weeklyRateKg: '-7',
  });
});

test('without a forecast, a photo is sent with its date only', async () => {
  const uploadFile = respondWith(201, '{}');

  await createStore(uploadFile).dispatch(uploadPhoto(FILE, {}));

  expect(uploadFile.mock.lastCall?.[0].fields).toEqual({ date: '2026-06-22' });
});

test('a refusal keeps the code that the server sent', async () => {
  expect(await getUploadErrorCode(respondWith(422, '{"code":"invalid_video"}'))).toBe(
    'invalid_video',
  );
});

test('a dropped connection is a connection error', async () => {
  expect(await getUploadErrorCode(() => Promise.reject(new Error('reset')))).toBe(
    'connection_failed',
  );
});

test('a page from a captive portal is a connection error', async () => {
  expect(await getUploadErrorCode(respondWith(200, '<html>'))).toBe('connection_failed');
});

test('a 401 clears the token', async () => {
  const store = createStore(respondWith(401, '{"code":"invalid_token"}'));

  await store.dispatch(uploadPhoto(FILE, {}));

  expect(selectToken(store.getState())).toBeNull();
});
