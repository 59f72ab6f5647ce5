import { createDevApp } from '@humraah/dev-menu/create-dev-app';
import { PRETEND_PLACES } from '@humraah/dev-menu/pretend/places';
import { registerRootComponent } from 'expo';

import { controls } from './controls';
import { previewDevice } from './device';

const hasMenu = new URLSearchParams(window.location.search).get('menu') !== 'off';

window.phone = controls;
registerRootComponent(
  createDevApp(previewDevice, { hasMenu, pretendAt: hasMenu ? PRETEND_PLACES.Koramangala : null }),
);
