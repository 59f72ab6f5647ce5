import { createCarFeed } from '@/device/map/car-feed';
import { pingIntervalMs } from './ping-interval';

/** Where this phone is, for the maps and directions of whoever is driving. */
export const ownCar = createCarFeed(pingIntervalMs);
