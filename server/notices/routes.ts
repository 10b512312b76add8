import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { desc } from 'drizzle-orm';
import { decodeBuffer } from 'encoding-sniffer';
import { z } from 'zod';
import { PAGE_SIZE } from '@/contract/limits';
import { listOf, pageQuery } from '@/contract/schemas/common';
import { notice, operatorPage, pageName } from '@/contract/schemas/notices';
import type { Context } from '../context';
import { notices } from '../db/schema/notices';
import type { Api } from '../http/api';
import { beyondCursor, cursorAt, pageOf } from '../http/paging';
import { messageOf, OperatorError } from '../operator-error';
import { packagePath } from '../paths';

/** Words of the shipped contact page, which an operator may have copied or edited in place. */
const NO_CONTACT_YET = '연락처를 등록하지 않았습니다';

async function readPages(folder: string): Promise<Map<string, string>> {
  const pages = pageName.options.map(async (name) => {
    const bytes = await readFile(join(folder, `${name}.txt`)).catch((error: unknown) => {
      throw new OperatorError(`PAGES_DIR must hold ${name}.txt: ${messageOf(error)}`);
    });
    return [name, decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).trim()] as const;
  });
  return new Map(await Promise.all(pages));
}

export async function noticeRoutes(api: Api, { db, config, log }: Context): Promise<void> {
  const pages = await readPages(config.settings.PAGES_DIR ?? packagePath('data', 'pages'));
  const contact = pages.get('contact')!.normalize('NFC');
  if (config.mode === 'live' && (contact === '' || contact.includes(NO_CONTACT_YET))) {
    log.warn(
      'The contact page is still the placeholder. Members and the app stores need a way to reach you: ' +
        'write it in contact.txt, in the folder that PAGES_DIR names.',
    );
  }

  api.get(
    '/notices',
    {
      schema: {
        summary: "Moderators' notices, newest first",
        querystring: pageQuery,
        response: { 200: listOf(notice) },
      },
    },
    async ({ query }) => {
      const rows = await db
        .select()
        .from(notices)
        .where(beyondCursor([notices.postedAt, notices.id], 'older', query.cursor))
        .orderBy(desc(notices.postedAt), desc(notices.id))
        .limit(PAGE_SIZE + 1);
      const { items, nextCursor } = pageOf(rows, (row) => cursorAt(row.postedAt, row.id));
      return {
        items: items.map((row) => ({ ...row, postedAt: row.postedAt.toISOString() })),
        nextCursor,
      };
    },
  );

  api.get(
    '/pages/:name',
    {
      schema: {
        summary: "The operator's terms, privacy policy or contact",
        params: z.object({ name: pageName }),
        response: { 200: operatorPage },
      },
    },
    ({ params: { name } }) => ({ name, body: pages.get(name)! }),
  );
}
