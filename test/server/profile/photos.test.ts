import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { asUpload, aUser, aVerifier, fetchPhoto, resetServer, sendDocument } from '../harness';

beforeEach(resetServer);

function aPicture(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

async function storedCopyOf(upload: Buffer | string) {
  const user = await aUser();
  const { imageUrl } = await user.sendDocument({ docType: 'id' }, asUpload(upload));
  return sharp((await fetchPhoto(user, imageUrl)).body).metadata();
}

describe('an upload', () => {
  it.each([
    [1, 2048, 1536],
    [3, 2048, 1536],
    [6, 1536, 2048],
    [8, 1536, 2048],
  ])('of 12 megapixels in orientation %i is stored upright', async (orientation, width, height) => {
    const photo = await aPicture(4000, 3000).withMetadata({ orientation }).jpeg().toBuffer();

    expect(await storedCopyOf(photo)).toMatchObject({ format: 'jpeg', width, height });
  });

  it('loses the place where it was taken', async () => {
    const place = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 56/1 6/1' } };
    const photo = await aPicture(800, 600).withExif(place).jpeg().toBuffer();

    expect((await storedCopyOf(photo)).exif).toBeUndefined();
  });

  it.each([
    ['text', 'This is my licence'],
    ['a PDF', '%PDF-1.7\n'],
    ['a drawing', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['empty', ''],
  ])('that is %s is refused', async (_, file) => {
    await expect(storedCopyOf(file)).rejects.toMatchObject({ code: 'not_a_photo' });
  });

  it('that was cut short is refused', async () => {
    const photo = await aPicture(2000, 1500).jpeg().toBuffer();

    await expect(storedCopyOf(photo.subarray(0, photo.length / 2))).rejects.toMatchObject({
      code: 'not_a_photo',
    });
  });

  it('of 16 MB is refused', async () => {
    await expect(storedCopyOf(Buffer.alloc(16 * 1024 * 1024))).rejects.toMatchObject({
      code: 'photo_too_large',
    });
  });

  it('that claims thousands of megapixels is refused', async () => {
    const photo = await aPicture(8, 8).jpeg().toBuffer();
    const sizeOffset = photo.indexOf(Buffer.of(0xff, 0xc0)) + 5;
    photo.writeUInt16BE(60_000, sizeOffset);
    photo.writeUInt16BE(60_000, sizeOffset + 2);

    await expect(storedCopyOf(photo)).rejects.toMatchObject({ code: 'too_many_pixels' });
  });
});

describe('a profile photo', () => {
  it('is shown to other users', async () => {
    const { photoUrl } = await (await aUser()).setPhoto({}, asUpload());

    expect((await fetchPhoto(await aUser(), photoUrl)).type).toBe('image/jpeg');
  });

  it('is erased when another replaces it', async () => {
    const user = await aUser();
    const { photoUrl } = await user.setPhoto({}, asUpload());

    await user.setPhoto({}, asUpload());

    expect((await fetchPhoto(user, photoUrl)).body.code).toBe('not_found');
  });

  it('can be removed', async () => {
    const user = await aUser();
    await user.setPhoto({}, asUpload());

    expect((await user.removePhoto()).photoUrl).toBeNull();
  });
});

describe('a document’s photo', () => {
  it('is shown to a verifier, whose phone may not keep it', async () => {
    const { imageUrl } = await sendDocument(await aUser());

    expect(await fetchPhoto(await aVerifier(), imageUrl)).toMatchObject({
      status: 200,
      headers: { 'cache-control': 'no-store' },
    });
  });

  it('is hidden from a suspended verifier', async () => {
    const { imageUrl } = await sendDocument(await aUser());
    const verifier = await aVerifier();

    await (await aVerifier()).suspendUser({ id: verifier.id, reason: 'Left the company' });

    expect((await fetchPhoto(verifier, imageUrl)).body.code).toBe('not_found');
  });
});
