import { keepAwake } from './keep-awake';

const mockHolds = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockHolds.add(tag),
  deactivateKeepAwake: async (tag) => mockHolds.delete(tag),
}));

beforeEach(() => mockHolds.clear());

it('lets the screen sleep once it is released', () => {
  const release = keepAwake();

  release();

  expect(mockHolds.size).toBe(0);
});

it('stays awake while another screen still needs it', () => {
  keepAwake();
  const release = keepAwake();

  release();

  expect(mockHolds.size).toBe(1);
});
