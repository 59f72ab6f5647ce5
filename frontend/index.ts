import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from './src/app/create-app';
import { createPhoneDevice, type PhoneSettings } from './src/device/phone-device';

// app.config.ts checks these and puts them here at build time.
const settings = Constants.expoConfig?.extra as PhoneSettings;

registerRootComponent(createApp(createPhoneDevice(settings)));
