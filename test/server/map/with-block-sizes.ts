import { inflateSync } from 'node:zlib';
import Pbf from 'pbf';

/** Rewrites a test extract with the unpacked size of each block, which Valhalla insists on. */
export function withBlockSizes(extract: Buffer) {
  const frames: Uint8Array[] = [];
  const input = new Pbf(extract);
  while (input.pos < input.length) {
    input.readFixed32();
    input.readVarint();
    const type = input.readString();
    input.skip(input.readVarint());
    input.readVarint();
    const packed = input.readBytes();

    const [header, blob] = [new Pbf(), new Pbf()];
    blob.writeVarintField(2, inflateSync(packed).length);
    blob.writeBytesField(3, packed);
    header.writeStringField(1, type);
    header.writeVarintField(3, blob.pos);
    frames.push(Buffer.from([0, 0, 0, header.pos]), header.finish(), blob.finish());
  }
  return Buffer.concat(frames);
}
