import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { packagePath } from '@/server/paths';
import { startChatServer } from '../testing/chat-server';

function check(env: Record<string, string>) {
  const command = ['--import', 'tsx', 'server/main.ts', 'model', 'check'];
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(process.execPath, command, { cwd: packagePath(), env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('model check prints each sentence beside its Korean, and fails a model that is no use', async (t) => {
  const english = 'Chelsea have bid £60m for Adam Wharton.';
  const model = await startChatServer({
    [english]: '첼시가 아담 워튼에게 6천만 파운드를 제안했습니다.',
  });
  t.after(() => model.close());
  const { code, stdout, stderr } = await check({ TRANSLATOR_URL: model.url });

  assert.ok(stdout.startsWith(`${english}\n  첼시가 아담 워튼에게 6,000만 파운드를 제안했다.\n\n`));
  assert.equal(stdout.match(/^ {2}REFUSED: the reply is not in Korean$/gm)?.length, 59);
  assert.match(stdout, /60 sentences: 1 passed, 59 refused \(59 malformed\)\nSpeed: [\d.]+ s/);
  assert.match(stderr, /\[#{20}\] 60 of 60\nThis model is not usable/);
  assert.deepEqual([code, model.requests.length], [1, 60]);
});

test('with no model, model check says so', async () => {
  const { code, stdout, stderr } = await check({ TRANSLATOR_MODEL: 'none' });
  assert.deepEqual([code, stdout], [1, '']);
  assert.match(stderr, /^No translation model is set/);
});
