// A launch starts with none of the last one's memory, so each gets its own copy of the app's
// modules. The libraries take seconds to load and hold no user's state, so the copies share them.
import { dependencies } from '../../../frontend/package.json';

const MOCKED_ALREADY = [
  '@gorhom/bottom-sheet',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-worklets',
];

// Jest keeps one instance of a mocked module across isolated loads, so each stands in for itself.
for (const name of Object.keys(dependencies)) {
  if (!MOCKED_ALREADY.includes(name)) jest.doMock(name, () => jest.requireActual(name));
}

// React Native loads a part each time it is read, which in an isolated load would be a new copy.
jest.doMock('react-native', () => {
  const parts = new Map();
  return new Proxy(jest.requireActual('react-native'), {
    get(library, name) {
      if (!parts.has(name)) parts.set(name, library[name]);
      return parts.get(name);
    },
  });
});

function requireApp() {
  const source = '../../../frontend/src';
  return {
    ...jest.requireActual<typeof import('../../../frontend/src/app/create-app')>(
      `${source}/app/create-app`,
    ),
    ...jest.requireActual<typeof import('../../../frontend/src/api/query-client')>(
      `${source}/api/query-client`,
    ),
    ...jest.requireActual<typeof import('../../../frontend/src/device/map/create-map')>(
      `${source}/device/map/create-map`,
    ),
    ...jest.requireActual<typeof import('../../../frontend/src/router/navigation-ref')>(
      `${source}/router/navigation-ref`,
    ),
  };
}

// This first copy never runs. Loading it loads the libraries that the others share.
let app = requireApp();

export function loadFreshApp() {
  jest.isolateModules(() => {
    app = requireApp();
  });
  return app;
}
