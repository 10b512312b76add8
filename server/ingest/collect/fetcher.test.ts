import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createGzip, gzipSync } from 'node:zlib';
import { startPublisher } from '../testing/publisher';
import { fetchCapped } from './fetcher';
import { isPrivateAddress } from './private-address';

const [site, other] = [await startPublisher(), await startPublisher()];
after(() => Promise.all([site.close(), other.close()]));

const get = (address, options = {}) => fetchCapped(address, { trusted: site.url, ...options });
const redirect = (status, location) => (_request, response) =>
  response.writeHead(status, { location }).end();

test('a compressed reply is read, with its charset', async () => {
  const headers = { 'content-encoding': 'gzip', 'content-type': 'text/xml; charset="EUC-KR"' };
  const { body, charset } = await get(
    site.serve('/zipped', (_request, response) =>
      response.writeHead(200, headers).end(gzipSync('news')),
    ),
  );
  assert.deepEqual([String(body), charset], ['news', 'EUC-KR']);
});

test('a reply that drips is cut off', async () => {
  const address = site.serve('/drip', (_request, response) => {
    const dripping = setInterval(() => response.write('.'), 10);
    response.on('close', () => clearInterval(dripping));
  });
  await assert.rejects(get(address, { timeoutMs: 200 }), /no complete reply within 0.2 s/);
});

test('a reply that expands without end is cut off', async () => {
  const address = site.serve('/endless', (_request, response) => {
    const zip = createGzip();
    zip.pipe(response.writeHead(200, { 'content-encoding': 'gzip' }));
    const fill = () => response.destroyed || zip.write(Buffer.alloc(1 << 20), fill);
    fill();
  });
  await assert.rejects(get(address), /larger than 5 MB/);
});

test('redirects may not loop or leave the web', async () => {
  await assert.rejects(get(site.serve('/loop', redirect(302, '/loop'))), /more than 5 times/);
  await assert.rejects(get(site.serve('/data', redirect(302, 'data:,a'))), /not http or https/);
});

test('only permanent redirects move an address', async () => {
  site.serve('/c', 'news');
  site.serve('/b', redirect(307, '/c'));
  assert.equal((await get(site.serve('/a', redirect(301, '/b')))).movedTo, `${site.url}/b`);
  assert.equal((await get(site.serve('/z', redirect(302, '/a')))).movedTo, null);
});

test('a private address is refused by number, by name and after a redirect', async () => {
  const address = other.serve('/feed', 'news');
  for (const asked of [
    address,
    address.replace('127.0.0.1', 'localhost'),
    site.serve('/away', redirect(302, address)),
  ]) {
    await assert.rejects(get(asked), /is a private address/);
  }
  assert.deepEqual(other.requests, []);
});

test('every range that is not public counts as private', () => {
  const barred =
    '127.0.0.1 10.1.2.3 172.16.0.1 192.168.1.1 169.254.1.1 100.64.0.1 0.0.0.0 224.0.0.1';
  const barredV6 = '::1 :: fe80::1 fd00::1 ::ffff:10.0.0.1 64:ff9b::a00:1 2002:a00:1::1';
  for (const address of `${barred} ${barredV6}`.split(' '))
    assert.ok(isPrivateAddress(address), address);
  for (const address of ['151.101.0.81', '2a04:4e42::81']) assert.ok(!isPrivateAddress(address));
});

test('a port that nothing listens on is named as the cause', async () => {
  const closed = await startPublisher();
  await closed.close();
  await assert.rejects(get(closed.url, { trusted: closed.url }), /^Error: connect ECONNREFUSED/);
});
