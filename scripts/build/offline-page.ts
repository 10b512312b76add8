import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';

/** Scripts, styles and the two small fonts. Pretendard's pieces are saved as they are used. */
const NEEDED_OFFLINE = /^(_expo\/.*\.(js|css)|assets\/fonts\/[^/]+\.(css|woff2))$/;

/** Writes the service worker of a finished web build, which is served under `base`. */
export async function addServiceWorker(build: string, base: string): Promise<void> {
  const files = (await readdir(build, { recursive: true }))
    .map((file) => file.replaceAll(sep, '/'))
    .filter((file) => NEEDED_OFFLINE.test(file))
    .map((file) => base + file);
  const id = createHash('md5')
    .update(await readFile(join(build, 'index.html')))
    .update(files.join())
    .digest('hex');
  const worker = await readFile(new URL('service-worker.js', import.meta.url), 'utf8');
  const facts = JSON.stringify({ id, page: base, files });
  await writeFile(join(build, 'service-worker.js'), `const BUILD = ${facts};\n${worker}`);
}
