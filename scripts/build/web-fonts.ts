import { createHash } from 'node:crypto';
import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { transform } from 'esbuild';
import subsetFont from 'subset-font';
import { packagePath } from '@/server/paths';

const require = createRequire(import.meta.url);
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const BARLOW = '@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf';
const PRETENDARD_CSS = 'pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css';
const APP_FOLDERS = ['app', 'components', 'hooks', 'lib', 'constants'];
const PRINTABLE_ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, code) => code + 32));

/** Under `assets/`, where a file's name changes with its content. */
const FOLDER = 'assets/fonts';

/** Every icon whose name stands as a literal in the app's code. */
async function iconsInUse(): Promise<string> {
  const glyphs = new Map<string, number>(
    Object.entries(require(`${ICON_SET}/glyphmaps/FontAwesome.json`)),
  );
  const used = new Set<number>();
  for (const folder of APP_FOLDERS) {
    for (const file of await readdir(packagePath(folder), { recursive: true })) {
      if (!/\.tsx?$/.test(file)) continue;
      const source = await readFile(packagePath(folder, file), 'utf8');
      for (const [name] of source.matchAll(/(?<=['"])[a-z\d-]+(?=['"])/g)) {
        const glyph = glyphs.get(name);
        if (glyph) used.add(glyph);
      }
    }
  }
  return String.fromCodePoint(...[...used].sort());
}

async function writeHashed(
  folder: string,
  name: string,
  content: Buffer | string,
): Promise<string> {
  const hash = createHash('md5').update(content).digest('hex');
  const file = name.replace('.', `.${hash}.`);
  await writeFile(join(folder, file), content);
  return file;
}

async function cutFont(
  folder: string,
  family: string,
  source: string,
  text: string,
): Promise<string> {
  const font = await subsetFont(await readFile(require.resolve(source)), text, {
    targetFormat: 'woff2',
  });
  const file = await writeHashed(folder, `${family}.woff2`, font);
  return `@font-face { font-family: ${family}; src: url(./${file}) format('woff2'); }`;
}

/** Writes the fonts into a web build, and returns the path of their style sheet within it. */
export async function addWebFonts(build: string): Promise<string> {
  const folder = join(build, FOLDER);
  await mkdir(folder, { recursive: true });

  // Pretendard comes in 92 pieces, and a browser fetches only those whose letters it draws.
  const pretendardCss = require.resolve(PRETENDARD_CSS);
  const pieces = `pretendard-${require('pretendard/package.json').version}`;
  await cp(join(dirname(pretendardCss), 'woff2-dynamic-subset'), join(folder, pieces), {
    recursive: true,
  });

  const faces = [
    (await readFile(pretendardCss, 'utf8'))
      .replace('/*', '/*!')
      .replaceAll('woff2-dynamic-subset', pieces),
    await cutFont(folder, 'BarlowCondensed', BARLOW, `${PRINTABLE_ASCII}£€–’′`),
    await cutFont(folder, 'FontAwesome', `${ICON_SET}/Fonts/FontAwesome.ttf`, await iconsInUse()),
  ];
  const { code } = await transform(faces.join('\n'), { loader: 'css', minify: true });
  return `${FOLDER}/${await writeHashed(folder, 'fonts.css', code)}`;
}
