import path from 'node:path';

import sharp from 'sharp';

const PICTURES_PER_SHEET = 6;
const GAP_PX = 16;
const CAPTION_PX = 26;

interface Size {
  width: number;
  height: number;
}

async function drawSheet(pictures: string[], { width, height }: Size, file: string) {
  const columns = Math.min(pictures.length, PICTURES_PER_SHEET / 2);
  const cell = { width: width + GAP_PX, height: CAPTION_PX + height + GAP_PX };
  const layers = await Promise.all(
    pictures.map(async (picture, idx) => {
      const left = GAP_PX + (idx % columns) * cell.width;
      const top = GAP_PX + Math.floor(idx / columns) * cell.height;
      const text = path.parse(picture).name.replace(/[&<>]/g, ' ');
      return [
        { input: { text: { text, font: 'sans 16', rgba: true } }, left, top },
        {
          input: await sharp(picture).resize(width, height, { fit: 'inside' }).toBuffer(),
          left,
          top: top + CAPTION_PX,
        },
      ];
    }),
  );
  const create = {
    width: GAP_PX + columns * cell.width,
    height: GAP_PX + Math.ceil(pictures.length / columns) * cell.height,
    channels: 3,
    background: '#CBD5E1',
  } as const;
  await sharp({ create }).composite(layers.flat()).toFile(file);
}

/** Lays pictures out side by side, to review many at a glance. Returns the files that it wrote. */
export async function drawContactSheets(pictures: string[], size: Size, filePrefix: string) {
  const files: string[] = [];
  for (let first = 0; first < pictures.length; first += PICTURES_PER_SHEET) {
    const file = `${filePrefix}-${files.length + 1}.png`;
    await drawSheet(pictures.slice(first, first + PICTURES_PER_SHEET), size, file);
    files.push(file);
  }
  return files;
}
