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

export async function chooseInMenu(
  page: Page,
  nickname: string,
  action: '신고' | '차단' | '삭제',
  post: '댓글' | '채팅' = '댓글',
) {
  await page.getByRole('button', { name: `${nickname}님의 ${post} 메뉴` }).click();
  await page.getByRole('button', { name: action, exact: true }).click();
}

export const confirmIn = (page: Page, question: string, action: string) =>
  page.getByRole('dialog', { name: question }).getByRole('button', { name: action }).click();

/** The next call of this kind reaches the server, and its reply is lost on the way back. */
export async function loseNextReply(page: Page, method: string, url: string) {
  let isLost = false;
  await page.route(url, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}
