import { createDevApp } from '@humraah/dev-menu/create-dev-app';
import { findDevServer } from '@humraah/dev-menu/dev-server';
import { createPhoneDevice } from '@humraah/frontend/src/device/phone-device';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

const bundlerAddress = Constants.expoConfig?.hostUri;
if (!bundlerAddress) throw new Error('Open this app from the QR code of `npm run dev`.');

const apiUrl = findDevServer(new URL(`http://${bundlerAddress}`).hostname);
registerRootComponent(createDevApp(createPhoneDevice({ apiUrl })));
