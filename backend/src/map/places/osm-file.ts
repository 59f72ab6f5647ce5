import { createReadStream } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { MapError } from '../map-error';

export type OsmTags = Partial<Record<string, string>>;

export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

/**
 * Turns the parser's exception on a damaged block into a stream error. Uncaught, it would end the
 * whole process.
 */
class OsmParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(error as Error);
    }
  }
}

/** Streams an .osm.pbf file from start to end: its nodes, then its ways, then its relations. */
export async function forEachElement(
  file: string,
  visit: (element: OsmElement) => void,
): Promise<void> {
  // The header is checked first, because the parser would load all of a wrong kind of file into
  // memory before it failed.
  const opening = await text(createReadStream(file, { end: 255 }));
  if (!opening.includes('OSMHeader')) throw explainWrongFormat(file, opening);

  try {
    await pipeline(
      createReadStream(file),
      new OsmParser(),
      async (blocks: AsyncIterable<OsmElement[]>) => {
        for await (const block of blocks) block.forEach(visit);
      },
    );
  } catch (cause) {
    if (/inflating \w+ not implemented/.test(String(cause))) {
      const fault = 'is uncompressed, or is compressed with something other than zlib';
      throw new MapError(`${file} ${fault}. ${explainConversion(file)}`, { cause });
    }
    throw new MapError(`${file} is cut short or damaged. Download it again.`, { cause });
  }
}

function explainWrongFormat(file: string, opening: string): MapError {
  if (/<osm\b/.test(opening) || /\.osm\.(bz2|gz)$/.test(file)) {
    return new MapError(`${file} is OpenStreetMap XML. ${explainConversion(file)}`);
  }
  return new MapError(`${file} is not an OpenStreetMap extract in the .osm.pbf format.`);
}

/** `osmium sort` also puts an export's elements in the order that the road builder needs. */
function explainConversion(file: string): string {
  return `Convert it, and import the result: osmium sort "${file}" -o converted.osm.pbf`;
}
