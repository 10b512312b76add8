import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config';

test('by default the server is on loopback, trusts no proxy, and keeps the modes apart', () => {
  const [sample, live] = [
    readConfig('sample', 'all', {}),
    readConfig('live', 'all', { PORT: ' ' }),
  ];
  assert.deepEqual(
    [live.settings.HOST, live.settings.PORT, live.settings.TRUSTED_PROXIES],
    ['127.0.0.1', 3000, []],
  );
  assert.notEqual(sample.dataDir, live.dataDir);
});

for (const [name, value] of Object.entries({
  PORT: 'eighty',
  DATABASE_URL: 'mysql://fan:secret@localhost/news',
  SOURCES: 'no-such-list.tsv',
  TRANSLATOR_URL: 'http://127.0.0.1:8080',
  TRANSLATOR_MODEL: 'no-such-model.gguf',
  TRUSTED_PROXIES: 'everyone',
  LOG_LEVEL: 'loud',
})) {
  test(`a wrong ${name} is named, and its value is not repeated`, () => {
    assert.throws(
      () => readConfig('live', 'all', { [name]: value }),
      ({ message }) =>
        message.includes(name) && !message.includes(value) && !message.includes('\n'),
    );
  });
}

test('a split role needs PostgreSQL', () => {
  assert.throws(() => readConfig('live', 'worker', {}), /DATABASE_URL/);
});
