import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../testing/database';
import { startTestServer } from '../testing/server';

test('both systems are told which app opens shared links, and sign-in is left out', async (t) => {
  const print = Array(32).fill('AB').join(':');
  const APPLE_KEY_FILE = join(scratchFolder(), 'key.p8');
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(APPLE_KEY_FILE, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const server = await startTestServer({
    settings: {
      APP_ID: 'kr.example.news',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_KEY_FILE,
      ANDROID_CERT_SHA256: print.toLowerCase(),
    },
  });
  t.after(() => server.stop());
  const [apple] = (await server.guest.get('/.well-known/apple-app-site-association')).body.applinks
    .details;
  assert.deepEqual(
    [apple.appIDs, apple.components[0]],
    [['TEAM.kr.example.news'], { '/': '/app/news/*' }],
  );
  assert.doesNotMatch(JSON.stringify(apple), /signed-in|"\/app\/\*"/);
  const [{ target }] = (await server.guest.get('/.well-known/assetlinks.json')).body;
  assert.deepEqual(
    [target.package_name, target.sha256_cert_fingerprints],
    ['kr.example.news', [print]],
  );
});
