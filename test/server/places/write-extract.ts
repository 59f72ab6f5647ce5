import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deflateSync } from 'node:zlib';
import type { OsmElement } from '@humraah/backend/map/places/osm-file';
import Pbf from 'pbf';
import { onTestFinished } from 'vitest';

// The field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format.
const GROUP_FIELD = { node: 1, way: 3, relation: 4 };
const WAY_MEMBER = 1;

/** A file that lasts as long as the test. */
export async function aFileOf(content: Buffer | string) {
  const dir = await mkdtemp(path.join(tmpdir(), 'humraah-places-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  const file = path.join(dir, 'map.osm.pbf');
  await writeFile(file, content);
  return file;
}

export function encodeExtract(elements: OsmElement[], { isCompressed = true } = {}) {
  const header = message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  const blocks = elements.map((element) => frame('OSMData', encodeBlock(element), isCompressed));
  return Buffer.concat([frame('OSMHeader', header, isCompressed), ...blocks]);
}

function message(write: (pbf: Pbf) => void) {
  const pbf = new Pbf();
  write(pbf);
  return Buffer.from(pbf.finish());
}

function frame(type: string, block: Buffer, isCompressed: boolean) {
  const blob = message((pbf) => {
    if (!isCompressed) return pbf.writeBytesField(1, block);
    // The unpacked size, which Valhalla insists on.
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

function encodeBlock(element: OsmElement) {
  const strings = [''];
  const encoded = encodeElement(element, (text = '') => strings.push(text) - 1);
  const table = message((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  const group = message((pbf) => pbf.writeBytesField(GROUP_FIELD[element.type], encoded));
  return message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
}

function encodeElement(element: OsmElement, addString: (text?: string) => number) {
  const deltas = (ids: number[]) => ids.map((id, idx) => id - (ids[idx - 1] ?? 0));
  return message((pbf) => {
    pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(addString));
    pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(addString));
    if (element.type === 'node') {
      pbf.writeSVarintField(1, element.id);
      pbf.writeSVarintField(8, Math.round(element.lat * 1e7));
      pbf.writeSVarintField(9, Math.round(element.lon * 1e7));
    } else if (element.type === 'way') {
      pbf.writeVarintField(1, element.id);
      pbf.writePackedSVarint(8, deltas(element.refs));
    } else {
      const roles = element.members.map(({ role }) => addString(role));
      const types = element.members.map(() => WAY_MEMBER);
      pbf.writeVarintField(1, element.id);
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
      pbf.writePackedVarint(10, types);
    }
  });
}
