import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { PALETTES } from '@/constants/palettes';
import { APP_NAME } from '@/contract/app-name';
import { packagePath } from '@/server/paths';

const ICON_SIDES = [192, 512];

/** Writes what lets a browser install the web build to a home screen, and returns the page's tags. */
export async function addManifest(build: string, base: string): Promise<string> {
  const icons = ICON_SIDES.map((side) => ({ side, file: `icon-${side}.png` }));
  for (const { side, file } of icons) {
    await sharp(packagePath('assets', 'icon.png')).resize(side).toFile(join(build, file));
  }
  const { ground } = PALETTES.light;
  const manifest = {
    ...{ name: APP_NAME, short_name: APP_NAME, lang: 'ko', start_url: base, scope: base },
    ...{ display: 'standalone', background_color: ground, theme_color: ground },
    icons: icons.map(({ side, file }) => ({
      ...{ src: base + file, sizes: `${side}x${side}` },
      ...{ type: 'image/png', purpose: 'any maskable' },
    })),
  };
  await writeFile(join(build, 'manifest.json'), JSON.stringify(manifest));
  return `<link rel="manifest" href="${base}manifest.json"><link rel="apple-touch-icon" href="${base}${icons[0]!.file}">`;
}
