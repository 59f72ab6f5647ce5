// Importing this gives every test in the file a new phone and an empty server.
import { closeApp } from './launch';
import { disconnectPeople } from './people';
import { resetPhone } from './phone';
import { resetServer } from './server';

export { screen, within } from '@testing-library/react-native';
export * from '../../places';
export * from './gestures';
export { closeApp, launchApp, openScreen, relaunchApp } from './launch';
export { anApprovedUser, aUser, aVerifier } from './people';
export { phone } from './phone';
export { clock, codeSentTo, inMinutes, serverUrl, setRules, unregisterTexts } from './server';
export { untilIdle, untilStored } from './settling';

beforeEach(() => {
  resetPhone();
  return resetServer();
});

afterEach(() => {
  disconnectPeople();
  return closeApp();
});
