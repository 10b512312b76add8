import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import { NATIVE_PAGES, Pager } from './Pager';

function Pages({ count }: { count: number }) {
  const [index, setIndex] = useState(0);
  const renderPage = (page: number) => <Text>{`page ${page}`}</Text>;
  return <Pager {...{ count, index, renderPage }} focused onIndexChange={setIndex} />;
}

const native = () => screen.UNSAFE_getByType(PagerView);
const spyOn = (method: string) => jest.spyOn(native().instance, method).mockImplementation();
const select = (position: number) =>
  act(async () => native().props.onPageSelected({ nativeEvent: { position } }));
const rest = () =>
  act(async () =>
    native().props.onPageScrollStateChanged({ nativeEvent: { pageScrollState: 'idle' } }),
  );

test('the number of native pages never changes, and a page added at the end can be reached', async () => {
  render(<Pages count={1} />);
  for (const count of [3, 2, 1000]) {
    screen.rerender(<Pages count={count} />);
    expect(native().props.children).toHaveLength(NATIVE_PAGES);
    await select(1);
    expect(screen.getByText('page 1')).toBeVisible();
  }
});

test('a flick past the last page springs back to it', async () => {
  render(<Pages count={3} />);
  const setPage = spyOn('setPage');
  await select(3);
  expect(setPage).toHaveBeenCalledWith(2);
  expect(screen.getByText('page 2')).toBeVisible();
});

test('a run longer than the native pages goes on, and back, with the same card in view', async () => {
  render(<Pages count={1000} />);
  const jump = spyOn('setPageWithoutAnimation');
  await select(150);
  expect(jump).not.toHaveBeenCalled();
  await rest();
  expect(jump).toHaveBeenLastCalledWith(80);
  await select(80);
  expect(screen.getByText('page 150')).toBeVisible();
  await select(120);
  expect(screen.getByText('page 190')).toBeVisible();

  await select(5);
  await rest();
  expect(jump).toHaveBeenLastCalledWith(75);
  await select(0);
  expect(screen.getByText('page 0')).toBeVisible();
});
