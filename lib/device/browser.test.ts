import { openBrowserAsync } from 'expo-web-browser';
import { hostOf } from '@/lib/links';
import { openInBrowser } from './browser';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(),
  WebBrowserResultType: { LOCKED: 'locked' },
}));

const open = jest.mocked(openBrowserAsync);
const POST = 'https://touchline.example/news/1';

beforeEach(() => open.mockReset());

test('a link tapped while the last page is still closing opens all the same', async () => {
  open.mockResolvedValueOnce({ type: 'locked' }).mockResolvedValueOnce({ type: 'cancel' });
  expect(await openInBrowser(POST)).toBe(true);
  expect(open).toHaveBeenCalledTimes(2);
});

test('a double tap opens one page', async () => {
  open.mockResolvedValue({ type: 'opened' });
  await Promise.all([openInBrowser(POST), openInBrowser(POST)]);
  expect(open).toHaveBeenCalledTimes(1);
});

test('a phone with no browser reports failure', async () => {
  open.mockRejectedValue(new Error('No matching browser activity found'));
  expect(await openInBrowser(POST)).toBe(false);
});

test.each(['javascript:alert(1)', 'intent://x', 'file:///a', '/news/1'])(
  '%s is never opened',
  async (url) => {
    expect(await openInBrowser(url)).toBe(false);
    expect(open).not.toHaveBeenCalled();
  },
);

test.each([
  ['https://www.Touchline.example/a?b#c', 'touchline.example'],
  ['http://127.0.0.1:4000/a', '127.0.0.1'],
  ['https://trusted.example@other.example/a', 'other.example'],
])('%s is named as %s', (url, host) => {
  expect(hostOf(url)).toBe(host);
});
