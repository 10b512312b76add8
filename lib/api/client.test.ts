import { api, failureCode, serverAnswers, setCredentials } from './client';

const mockRequest = jest.fn();
jest.mock('axios', () => ({
  create: () => ({ request: (config) => mockRequest(config) }),
  isCancel: () => false,
}));

const onUnauthorized = jest.fn();
const failure = () => api.get('/news').then(() => null, failureCode);

beforeEach(() => {
  onUnauthorized.mockReset();
  setCredentials({ token: async () => 'secret', onUnauthorized });
});

test('a call carries the token and resolves with the body', async () => {
  mockRequest.mockResolvedValue({ status: 200, data: { count: 1 } });
  expect(await api.get('/news/newer')).toEqual({ count: 1 });
  expect(mockRequest.mock.lastCall[0].headers).toEqual({ Authorization: 'Bearer secret' });
});

test.each([
  ['a refusal', 409, { code: 'poll_closed' }, 'poll_closed', true],
  ['a refusal from a newer server', 409, { code: 'brand_new' }, 'unavailable', true],
  ["a proxy's error page", 502, '<html>Bad Gateway</html>', 'offline', false],
  ['a Wi-Fi login page', 200, '<html>Log in</html>', 'offline', false],
  ['an empty success', 204, '', null, true],
])('%s', async (_, status, data, code, answers) => {
  mockRequest.mockResolvedValue({ status, data });
  expect(await failure()).toBe(code);
  expect(serverAnswers.get()).toBe(answers);
});

test('no reply is `offline`', async () => {
  mockRequest.mockRejectedValue(new Error('Network Error'));
  expect(await failure()).toBe('offline');
  expect(serverAnswers.get()).toBe(false);
});

test('a refused session is reported with its token, and a failed sign-in is not', async () => {
  for (const code of ['sign_in_failed', 'sign_in_required']) {
    mockRequest.mockResolvedValue({ status: 401, data: { code } });
    await failure();
  }
  expect(onUnauthorized.mock.calls).toEqual([['secret']]);
});
