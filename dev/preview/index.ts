import { createDevApp } from '@humraah/dev-menu/create-dev-app';
import { PRETEND_PLACES } from '@humraah/dev-menu/pretend/places';
import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';

import { controls } from './controls';
import { addDevanagariFont } from './devanagari-font';
import { previewDevice } from './device';

const hasMenu = new URLSearchParams(window.location.search).get('menu') !== 'off';

// React Native for Web lacks this one.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

addDevanagariFont();
window.phone = controls;
registerRootComponent(
  createDevApp(previewDevice, { hasMenu, pretendAt: hasMenu ? PRETEND_PLACES.Koramangala : null }),
);
