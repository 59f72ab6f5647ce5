// Expo compiles only this file. tsx lets it import other TypeScript.
import 'tsx/cjs';

import { createAppConfig } from '@humraah/frontend/config/app-config';
import { withoutPaidEntitlements } from '@humraah/frontend/config/native-edits';

const config = createAppConfig({
  appId: 'com.humraah.app.dev',
  assetsDir: '../../frontend/assets',
  androidMapsKey: process.env.ANDROID_MAPS_KEY,
  extra: {},
});

export default withoutPaidEntitlements(config);
