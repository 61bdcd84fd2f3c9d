import { getErrorCode, getErrorParams, isConnectionError } from '../errors';

test.each([
  { status: 'FETCH_ERROR', error: 'Network request failed' },
  { status: 'TIMEOUT_ERROR', error: 'Aborted' },
  { status: 'PARSING_ERROR', originalStatus: 200, data: '<html>' },
  { status: 502, data: null },
])('status $status without an API error body is a connection error', (error) => {
  expect(getErrorCode(error)).toBe('connection_failed');
});

test('a 503 from the API itself is not a connection error', () => {
  expect(isConnectionError({ status: 503, data: { code: 'mail_unavailable', params: {} } })).toBe(
    false,
  );
});

test('the code comes from the response body', () => {
  expect(getErrorCode({ status: 409, data: { code: 'crew_full', params: {} } })).toBe('crew_full');
});

test('the parameters come from the response body', () => {
  expect(getErrorParams({ status: 409, data: { code: 'crew_full', params: { max: 50 } } })).toEqual(
    { max: 50 },
  );
});

test('a thrown exception has the code unknown', () => {
  expect(getErrorCode(new Error('unexpected'))).toBe('unknown');
});
