import { accountStorage } from './storage';
import { createStoredValue } from './stored-value';

/** A ride that is being offered is kept until it is published or discarded. */
export const storedRideDraft = createStoredValue(accountStorage, 'hosting.draft', null);
