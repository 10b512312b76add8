import type { Page } from '@playwright/test';

export const commentBox = (page: Page) => page.getByRole('textbox', { name: '댓글 입력' });

export const commentRows = (page: Page) =>
  page.getByRole('list', { name: '댓글' }).getByRole('listitem');

/** A published item, with the path of its page and a way to comment on it through the API. */
export async function storeThread(server) {
  const { id } = await server.storeItem();
  const thread = { targetType: 'news', targetId: id };
  return {
    path: `news/${id}`,
    post: async (member, body) => (await member.post('/comments', { ...thread, body })).body,
    async bodies() {
      const { body } = await server.guest.get(`/comments?${new URLSearchParams(thread)}`);
      return body.items.map((comment) => comment.body);
    },
  };
}

export async function chooseInMenu(page: Page, nickname: string, action: '신고' | '차단' | '삭제') {
  await page.getByRole('button', { name: `${nickname}님의 댓글 메뉴` }).click();
  await page.getByRole('button', { name: action, exact: true }).click();
}
