import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { parseEnv } from 'node:util';
import { Agent, request } from 'undici';
import { WebSocket } from 'ws';
import { readConfig } from '@/server/config';
import { packagePath } from '@/server/paths';
import { eventually } from '@/server/testing/client';
import { scratchFolder } from '@/server/testing/database';
import { startTestServer } from '@/server/testing/server';
import { freePort } from '../postgres-server';

const shipped = (name) => readFileSync(packagePath('deploy', name), 'utf8');
const folder = scratchFolder();
const [key, certificate] = ['privkey.pem', 'fullchain.pem'].map((name) => join(folder, name));
let server, counter, nginx, origin, ca, dispatcher;
let upstreamConnections = 0;

const get = (path) => request(origin + path, { dispatcher });

before(async () => {
  const { TRUSTED_PROXIES } = parseEnv(shipped('settings.example'));
  server = await startTestServer({ settings: { TRUSTED_PROXIES } });
  counter = createServer((socket) => {
    upstreamConnections += 1;
    const onward = connect(Number(new URL(server.url).port), '127.0.0.1');
    for (const end of [socket, onward]) end.on('error', () => undefined);
    socket.pipe(onward).pipe(socket);
  }).listen(0, '127.0.0.1');
  await once(counter, 'listening');

  const subject = ['-subj', '/CN=test', '-addext', 'subjectAltName=IP:127.0.0.1'];
  const files = ['-keyout', key, '-out', certificate];
  execFileSync('openssl', ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', ...subject, ...files], {
    stdio: 'ignore',
  });
  ca = readFileSync(certificate);
  dispatcher = new Agent({ connect: { ca } });

  const [plain, secure] = [await freePort(), await freePort()];
  origin = `https://127.0.0.1:${secure}`;
  const site = shipped('nginx.conf')
    .replace('127.0.0.1:3000', `127.0.0.1:${counter.address().port}`)
    .replace('listen 80', `listen 127.0.0.1:${plain}`)
    .replace('listen 443', `listen 127.0.0.1:${secure}`)
    .replaceAll('/etc/letsencrypt/live/news.example', folder);
  const paths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${folder}/${use};`,
  );
  const main = `daemon off; master_process off; pid ${folder}/pid; events {}`;
  writeFileSync(
    join(folder, 'nginx.conf'),
    `${main} http { access_log off; ${paths.join(' ')} ${site} }`,
  );
  nginx = spawn('nginx', ['-e', 'stderr', '-c', join(folder, 'nginx.conf')], {
    stdio: 'inherit',
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  await eventually(
    () =>
      get('/health').then(
        ({ body }) => body.json(),
        () => null,
      ),
    'nginx',
  );
});

after(async () => {
  nginx.kill();
  counter.close();
  await Promise.all([server.stop(), dispatcher.destroy()]);
  rmSync(folder, { recursive: true });
});

test('every line of the example settings is one that the server takes', () => {
  const lines = shipped('settings.example').replace(/^#(?=[A-Z_]+=)/gm, '');
  const { PAGES_DIR, SOURCES, ABUSE_WORDS, ...given } = parseEnv(lines);
  const { settings } = readConfig('live', 'all', given);
  assert.deepEqual(
    Object.keys(given).filter((name) => !(name in settings)),
    [],
  );
});

test('many requests share one connection to the server', async () => {
  const already = upstreamConnections;
  for (let count = 0; count < 30; count += 1) {
    assert.deepEqual((await (await get('/news')).body.json()).items, []);
  }
  assert.equal(upstreamConnections, already);
});

test("a socket hears of news, and a shared link has the reader's own address", async () => {
  const socket = new WebSocket(`${origin.replace('https', 'wss')}/live`, { ca });
  const heard = [];
  socket.on('message', (frame) => heard.push(JSON.parse(String(frame)).type));
  await once(socket, 'open');
  const { id } = await server.storeItem();
  await eventually(() => heard.includes('new.items'));
  socket.terminate();
  assert.ok(
    (await (await get(`/app/news/${id}`)).body.text()).includes(`${origin}/app/news/${id}`),
  );
});
