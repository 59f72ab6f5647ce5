import { accountStorage } from '@/store/storage';
import { createStoredValue } from '@/store/stored-value';

/**
 * The host has ticked off these steps of their latest ride. Only the phone needs them, since the
 * server judges who rode by the car's pings.
 */
export const doneStepIds = createStoredValue(accountStorage, 'hosting.doneSteps', []);
