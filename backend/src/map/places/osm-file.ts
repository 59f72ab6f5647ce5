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

/** The parser throws on a damaged block, which inside a stream would end the whole process. */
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
  // Handed another kind of file, the parser would hold all of it in memory before it gave up.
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
