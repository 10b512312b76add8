import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { DetailPage } from '@/components/shell/DetailPage';
import { aProfile, startAs } from '@/components/testing/members';
import { answerApi, renderInApp } from '@/components/testing/render';
import { ApiError } from '@/lib/api/client';
import { online } from '@/lib/connection';
import { CommentSheet } from './CommentSheet';
import { CommentThread } from './CommentThread';

jest.mock('@/hooks/stores/toast', () => ({ showToast: jest.fn(), useToast: () => null }));

const THREAD = { targetType: 'poll', targetId: 'p1' } as const;
const THEIRS = {
  ...{ ...THREAD, id: 'c1', authorId: 'them', nickname: '시비꾼', teamId: null },
  ...{ body: '너희 팀은 끝났다', status: 'visible', createdAt: '2027-01-01T00:00:00.000Z' },
};

const box = () => screen.getByLabelText('댓글 입력');
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function showThread(replies = {}, element = <CommentThread {...THREAD} />) {
  answerApi({
    'GET /teams': () => new Promise(() => undefined),
    'GET /comments': { items: [THEIRS], nextCursor: null, commentCount: null },
    ...replies,
  });
  const view = renderInApp(element);
  await screen.findByText(THEIRS.body);
  return view;
}

/** A reply that the test gives when it chooses. */
function heldReply() {
  let settle;
  const promise = new Promise((resolve, reject) => (settle = { resolve, reject }));
  return { reply: jest.fn(() => promise), ...settle };
}

beforeEach(() => {
  startAs(aProfile());
  online.set(true);
});

test("the sheet's box is uncontrolled and uncut, and its draft shows on the item's page", async () => {
  const sheet = await showThread({}, <CommentSheet thread={THREAD} visible onClose={jest.fn()} />);
  fireEvent.changeText(box(), '안녕');
  const { value, maxLength, defaultValue } = box().props;
  expect([value, maxLength, defaultValue]).toEqual([undefined, undefined, '']);
  sheet.unmount();

  const page = await showThread();
  expect(box().props.defaultValue).toBe('안녕');
  page.unmount();
  await showThread({}, <CommentThread {...THREAD} targetId="p2" />);
  expect(box().props.defaultValue).toBe('');
});

test('a double tap sends once, and what is typed while it is on its way stays', async () => {
  const { reply, resolve } = heldReply();
  const items = [THEIRS];
  await showThread({
    'POST /comments': reply,
    'GET /comments': () => ({ items: [...items], nextCursor: null, commentCount: null }),
  });
  fireEvent.changeText(box(), '대박');
  await press('댓글 등록');
  await press('댓글 등록');
  fireEvent.changeText(box(), '대박 그리고');
  items.unshift({ ...THEIRS, id: 'c2', authorId: 'me', body: '대박' });
  await act(async () => resolve(items[0]));

  expect(reply.mock.calls).toEqual([[{ ...THREAD, body: '대박', ref: expect.any(String) }]]);
  await screen.findByText('대박');
  expect(box().props.defaultValue).toBe('그리고');
});

test('a refused comment says why, and goes again under the same ref until it is reworded', async () => {
  const reply = jest.fn(() => Promise.reject(new ApiError('comment_rate')));
  await showThread({ 'POST /comments': reply });
  fireEvent.changeText(box(), '열한 번째');
  await press('댓글 등록');
  expect(await screen.findByRole('alert')).toHaveTextContent(/1분에 10개/);
  await press('댓글 등록');
  await screen.findByRole('alert');
  fireEvent.changeText(box(), '다른 말');
  await press('댓글 등록');
  await screen.findByRole('alert');
  const [first, again, reworded] = reply.mock.calls.map(([sent]) => sent);
  expect(again).toEqual({ ...first, body: '열한 번째' });
  expect(reworded.ref).not.toBe(first.ref);
});

test('pulling a page reads its thread again', async () => {
  let items = [THEIRS];
  const subject = { value: 'a poll', error: null, refreshing: false, refresh: jest.fn() };
  await showThread(
    { 'GET /comments': () => ({ items, nextCursor: null, commentCount: null }) },
    <DetailPage subject={subject} gone={{ title: '', hint: '' }}>
      {() => <CommentThread {...THREAD} />}
    </DetailPage>,
  );
  items = [{ ...THEIRS, id: 'c2', body: '그새 달린 댓글' }];
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByText('그새 달린 댓글');
  expect(screen.queryByText(THEIRS.body)).toBeNull();
});

test('a suspended member cannot write, and offline nor can a guest start to', async () => {
  startAs(aProfile({ status: 'suspended' }));
  await showThread();
  expect(box().props).toMatchObject({
    editable: false,
    placeholder: '이용 정지 중에는 쓸 수 없어요',
  });

  act(() => startAs(null));
  expect(screen.getByRole('button', { name: /댓글 쓰기/ })).toBeEnabled();
  act(() => online.set(false));
  expect(screen.getByRole('button', { name: /댓글 쓰기/ })).toBeDisabled();
});

test('a long press leads to a block, which applies at once and is undone if it fails', async () => {
  const { reply, reject } = heldReply();
  await showThread({ 'PUT /blocks': reply });
  fireEvent(screen.getByText(THEIRS.body), 'longPress');
  await press('차단');
  await screen.findByText('시비꾼님을 차단할까요?');
  await press('차단');
  expect(reply).toHaveBeenCalledWith({ blockedId: 'them' });
  expect(screen.queryByText(THEIRS.body)).toBeNull();

  await act(async () => reject(new ApiError('unavailable')));
  expect(screen.getByText(THEIRS.body)).toBeTruthy();
});

test('a second report is refused in its sheet, and a note goes only with "other"', async () => {
  const reply = jest.fn(() => Promise.reject(new ApiError('already_reported')));
  await showThread({ 'POST /reports': reply });
  await press('시비꾼님의 댓글 메뉴');
  await press('신고');
  fireEvent.press(await screen.findByRole('radio', { name: '기타' }));
  fireEvent.changeText(screen.getByLabelText('자세한 내용 (선택)'), '도배');
  fireEvent.press(screen.getByRole('radio', { name: '욕설 또는 비방' }));
  await press('신고하기');
  await waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent('이미 신고한 글이에요.'));
  expect(reply).toHaveBeenCalledWith({ commentId: 'c1', reason: 'abuse', note: undefined });
});
