/* global BUILD */
// Lets the web app reopen with no network. The build puts `BUILD` above this line: its id, the
// page's address, and the files that the page needs. API replies never pass through this cache.

const CACHE = `app-${BUILD.id}`;
const HASHED_FILE = new RegExp(`^${BUILD.page}(_expo|assets)/`);
const SLOW_NETWORK_MS = 4000;

async function install() {
  await (await caches.open(CACHE)).addAll([BUILD.page, ...BUILD.files]);
  await self.skipWaiting();
}

async function dropOtherBuilds() {
  const others = (await caches.keys()).filter((name) => name.startsWith('app-') && name !== CACHE);
  await Promise.all(others.map((name) => caches.delete(name)));
  await self.clients.claim();
}

function saved(request) {
  return caches.match(request, { cacheName: CACHE, ignoreVary: true });
}

/** The server's page wins whenever it answers, so an old build is never pinned. */
async function page(request) {
  const network = fetch(request);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, SLOW_NETWORK_MS));
  const response = await Promise.race([network.catch(() => undefined), tooSlow]);
  if (response && response.status < 500) return response;
  return (await saved(BUILD.page)) ?? network;
}

/** A file's name changes with its content, so a saved one is never out of date. */
async function hashedFile(request) {
  const copy = await saved(request);
  if (copy) return copy;
  const response = await fetch(request);
  if (response.ok) {
    const clone = response.clone();
    void caches.open(CACHE).then((cache) => cache.put(request, clone));
  }
  return response;
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (HASHED_FILE.test(pathname)) event.respondWith(hashedFile(request));
});
