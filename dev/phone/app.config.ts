// Expo compiles only this file. tsx lets it import other TypeScript.
import 'tsx/cjs';

import { createAppConfig } from '@humraah/frontend/config/app-config';

export default createAppConfig({
  appId: 'com.humraah.app.dev',
  assetsDir: '../../frontend/assets',
  androidMapsKey: process.env.ANDROID_MAPS_KEY,
  extra: {},
});
