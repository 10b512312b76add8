import assert from 'node:assert/strict';
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { packagePath } from '../paths';
import { scratchFolder } from '../testing/database';
import { startTestServer } from '../testing/server';

test('a live start warns until the operator has written the contact page', async (t) => {
  const PAGES_DIR = scratchFolder();
  t.after(() => rmSync(PAGES_DIR, { recursive: true }));
  cpSync(packagePath('data', 'pages'), PAGES_DIR, { recursive: true });

  async function startAndRead() {
    const server = await startTestServer({ mode: 'live', settings: { PAGES_DIR } });
    const pages = ['terms', 'contact'].map((name) => server.guest.get(`/pages/${name}`));
    const [terms, contact] = (await Promise.all(pages)).map(({ body }) => body.body);
    await server.stop();
    return {
      terms,
      contact,
      warned: /"warn".*contact page.*PAGES_DIR/.test(server.logLines.join()),
    };
  }

  const shipped = await startAndRead();
  assert.equal(shipped.warned, true);
  assert.match(shipped.terms, /용납하지 않습니다/);

  writeFileSync(join(PAGES_DIR, 'contact.txt'), '\uFEFF문의: help@club.example\r\n');
  const { contact, warned } = await startAndRead();
  assert.deepEqual([contact, warned], ['문의: help@club.example', false]);
});
