import { createCarFeed } from '@/device/map/car-feed';

/** Where this phone is, for the maps and directions of whoever is driving. */
export const ownCar = createCarFeed();
