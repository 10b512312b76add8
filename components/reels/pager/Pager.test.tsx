import { act, render, screen } from '@testing-library/react-native';
import PagerView from 'react-native-pager-view';
import { Pager } from './Pager';

const pagerOf = (count: number) => (
  <Pager count={count} index={0} focused onIndexChange={jest.fn()} renderPage={() => null} />
);
const native = () => screen.UNSAFE_getByType(PagerView).props;
const become = (pageScrollState: string) =>
  act(async () => native().onPageScrollStateChanged({ nativeEvent: { pageScrollState } }));

test('pages that arrive during a swipe are added once it has ended', async () => {
  render(pagerOf(3));
  await become('dragging');
  screen.rerender(pagerOf(8));
  await become('settling');
  expect(native().children).toHaveLength(3);

  await become('idle');
  expect(native().children).toHaveLength(8);
  screen.rerender(pagerOf(9));
  expect(native().children).toHaveLength(9);
});
