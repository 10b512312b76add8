import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { packagePath } from '@/server/paths';
import { expoExport } from './expo-export';
import { addManifest } from './installable';
import { addServiceWorker } from './offline-page';
import { precompress } from './precompress';
import { addWebFonts } from './web-fonts';

const BASE = '/app/';
const build = packagePath('dist', 'app');

process.env.WEB_BASE_PATH = BASE.slice(0, -1);
expoExport(packagePath(), ['--platform', 'web', '--output-dir', build, ...process.argv.slice(2)]);

const page = join(build, 'index.html');
const fonts = `<link rel="stylesheet" href="${BASE}${await addWebFonts(build)}">`;
const tags = fonts + (await addManifest(build, BASE));
await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tags}</head>`));

await addServiceWorker(build, BASE);
await precompress(build);
