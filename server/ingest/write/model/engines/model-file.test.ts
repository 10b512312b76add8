import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import pino from 'pino';
import { jobFor, outcomeOf } from '../testing/jobs';
import { memoryOf } from '../testing/memory';
import { createTranslator } from '..';
import { modelFile } from './model-file';

const MODEL = Buffer.concat([Buffer.from('GGUF'), Buffer.alloc(4000, 'weights')]);
const SHA256 = createHash('sha256').update(MODEL).digest('hex');
const MINUTE = 60_000;
const WANTED = { mayDownload: true };
const POST = { text: 'Chelsea trained well this week.' };

const serveModel: RequestListener = (request, response) => {
  const from = Number(/\d+/.exec(request.headers.range ?? '')?.[0] ?? 0);
  response.statusCode = from ? 206 : 200;
  response.end(MODEL.subarray(from));
};

async function setUp(t: TestContext, serve: RequestListener) {
  const host = { serve, ranges: [] as (string | undefined)[], now: 0, lines: [] as string[] };
  const server = createServer((request, response) => {
    host.ranges.push(request.headers.range);
    host.serve(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const folder = mkdtempSync(join(tmpdir(), 'models-'));
  t.after(() => {
    server.close().closeAllConnections();
    rmSync(folder, { recursive: true });
  });
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/resolve/abc/m.gguf#sha256=${SHA256}`;
  const options = {
    log: pino({}, { write: (line) => host.lines.push(line) }),
    clock: () => new Date(host.now),
  };
  const file = modelFile(url, folder, { ...options, waitForDownload: true });
  const translatorWith = (remembered = {}) =>
    createTranslator(
      { kind: 'in-process', model: url, modelsDir: folder },
      { ...options, memory: memoryOf(remembered) },
    );
  return { host, server, folder, file, translatorWith };
}

test('the model is downloaded once, through a redirect, with a progress bar', async (t) => {
  const { host, file } = await setUp(t, (request, response) =>
    request.url === '/cdn'
      ? serveModel(request, response)
      : response.writeHead(302, { location: '/cdn' }).end(),
  );
  assert.deepEqual(await Promise.all([file.obstacle(WANTED), file.obstacle(WANTED)]), [null, null]);
  assert.equal(await file.obstacle(WANTED), null);
  assert.equal(host.ranges.length, 2);
  assert.deepEqual(readFileSync(file.path), MODEL);
  assert.match(host.lines.join(), /\[#{20}\]/);
});

for (const [fault, serve, cause] of [
  ['refused', (_, response) => response.writeHead(403).end(), /answered 403/],
  ['corrupt', (_, response) => response.end(Buffer.from(MODEL).fill(0, 100, 101)), /SHA-256/],
  ['replaced by a page', (_, response) => response.end('<html>Sign in</html>'), /not a GGUF/],
] satisfies [string, RequestListener, RegExp][]) {
  test(`a download that is ${fault} names its cause, keeps nothing and backs off`, async (t) => {
    const { host, file, folder } = await setUp(t, serve);
    const requestsBy = async (minutes: number) => {
      host.now = minutes * MINUTE;
      assert.match((await file.obstacle(WANTED)) ?? '', cause);
      return host.ranges.length;
    };
    assert.deepEqual(
      [await requestsBy(0), await requestsBy(0.9), await requestsBy(1), await requestsBy(2.9)],
      [1, 1, 2, 2],
    );
    assert.deepEqual(readdirSync(folder), []);
    Object.assign(host, { serve: serveModel, now: 3 * MINUTE });
    assert.equal(await file.obstacle(WANTED), null);
  });
}

test('a cut download resumes where it stopped', async (t) => {
  const { host, file } = await setUp(t, async (_, response) => {
    response.writeHead(200, { 'content-length': MODEL.length }).write(MODEL.subarray(0, 1000));
    while (!statSync(`${file.path}.part`, { throwIfNoEntry: false })?.size) await setImmediate();
    response.destroy();
  });
  assert.match((await file.obstacle(WANTED)) ?? '', /download failed: terminated/);
  Object.assign(host, { serve: serveModel, now: MINUTE });
  assert.equal(await file.obstacle(WANTED), null);
  assert.deepEqual(host.ranges, [undefined, 'bytes=1000-']);
  assert.deepEqual(readFileSync(file.path), MODEL);
});

test('a post stays pending during the download, and closing stops it', async (t) => {
  const { server, translatorWith } = await setUp(t, () => {});
  const translator = translatorWith();
  const requested = once(server, 'request');
  assert.match(outcomeOf(await translator.translate(jobFor(POST))), /^unavailable: .*downloading/);
  await requested;
  await translator.close();
});

test('neither a remembered post nor a longer detail starts a download', async (t) => {
  const { host, translatorWith } = await setUp(t, serveModel);
  const translator = translatorWith({ [POST.text]: '첼시는 이번 주 훈련을 잘 마쳤다.' });
  const written = await translator.translate(jobFor(POST));
  assert.ok(written.outcome === 'written');
  const longer = await translator.lengthen(
    jobFor({ text: 'Fulham trained badly this week.' }),
    written.copy,
  );
  assert.match(outcomeOf(longer), /^unavailable: .*not been downloaded/);
  await translator.close();
  assert.deepEqual([host.ranges, host.lines], [[], []]);
});

test('a path with no file names the setting', async () => {
  const file = modelFile('/absent/model.gguf', tmpdir(), {
    log: pino({ enabled: false }),
    clock: () => new Date(),
  });
  assert.match((await file.obstacle(WANTED)) ?? '', /TRANSLATOR_MODEL.*\/absent\/model\.gguf/);
});
