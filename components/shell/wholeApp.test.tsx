import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { aNewsItem } from '@/components/testing/news';
import { answerApi } from '@/components/testing/render';
import { TABS } from '@/constants/strings/common';

// The other tests draw one screen with a stand-in router. This one starts from the root layout.
jest.mock('expo-router', () => jest.requireActual('expo-router'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-notifications', () => ({}));
jest.mock('@/hooks/useNewsUpkeep');
jest.mock('@/lib/connection', () => ({
  ...jest.requireActual('@/lib/connection'),
  keepConnected: () => undefined,
}));

const [first, second] = ['첫 소식', '다음 소식'].map((titleKo, at) =>
  aNewsItem({ id: `n${at + 1}`, titleKo }),
);
const press = (role: string, name: string) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('links open an item from a cold start and while running, with the tabs behind it', async () => {
  answerApi({ 'GET /news/n1': first, 'GET /news/n2': second });
  getLinkingURL.mockReturnValue('footballnews://news/n1');
  Linking.getInitialURL.mockResolvedValue('footballnews://news/n1');
  render(<ExpoRoot context={getMockContext('./app')} />);
  expect(
    await screen.findByRole('heading', { name: '첫 소식' }, { timeout: 30_000 }),
  ).toBeVisible();

  await press('button', '뒤로');
  for (const name of Object.values(TABS)) {
    await press('tab', name);
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }

  const [, open] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
  await act(() => open({ url: 'footballnews://news/n2' }));
  expect(await screen.findByRole('heading', { name: '다음 소식' })).toBeVisible();
});
