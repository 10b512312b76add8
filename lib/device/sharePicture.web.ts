import type { View } from 'react-native';
import type { PictureOutcome } from './sharePicture';
import { offerInBrowser } from './webShare';

const FILE_NAME = 'reel.png';
/** Pixels a point: 1,080 across for a picture of full width. */
const DENSITY = 3;

export async function offerPicture(view: View, caption: string): Promise<PictureOutcome> {
  const { default: html2canvas } = await import('html2canvas');
  const options = { scale: DENSITY, useCORS: true, logging: false };
  const canvas = await html2canvas(view as unknown as HTMLElement, options);
  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!png) throw new Error('The picture could not be encoded');

  const file = new File([png], FILE_NAME, { type: png.type });
  if (await offerInBrowser({ files: [file], text: caption })) return 'offered';
  const link = document.createElement('a');
  Object.assign(link, { href: canvas.toDataURL(), download: FILE_NAME }).click();
  return 'saved';
}
