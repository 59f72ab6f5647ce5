import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { cache: 'file:///cache' },
}));

const receipt = { name: 'receipt.pdf', mimeType: 'application/pdf', base64: 'JVBERg==' };
const write = jest.fn();

beforeEach(() => {
  jest
    .mocked(File)
    .mockImplementation((...path) => ({ uri: path.join('/'), create: jest.fn(), write }));
});

it('writes the file’s bytes, and not their encoding', async () => {
  await files.share(receipt);

  expect(write).toHaveBeenLastCalledWith('JVBERg==', { encoding: 'base64' });
});

it('opens the share sheet with the file’s name and type', async () => {
  await files.share(receipt);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/SharedFiles/receipt.pdf', {
    mimeType: 'application/pdf',
  });
});

it('deletes the shared copies', async () => {
  const deleted = [];
  jest.mocked(Directory).mockImplementation((...path) => ({
    exists: true,
    delete: () => deleted.push(path.join('/')),
  }));

  await files.deleteShared();

  expect(deleted).toEqual(['file:///cache/SharedFiles']);
});
