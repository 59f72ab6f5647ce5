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
  const opening = await text(createReadStream(file, { end: 32 }));
  if (!opening.includes('OSMHeader')) {
    throw new MapError(`${file} is not an OpenStreetMap extract in the .osm.pbf format.`);
  }

  try {
    await pipeline(
      createReadStream(file),
      new OsmParser(),
      async (blocks: AsyncIterable<OsmElement[]>) => {
        for await (const block of blocks) block.forEach(visit);
      },
    );
  } catch (cause) {
    throw new MapError(`${file} is cut short or damaged. Download it again.`, { cause });
  }
}
