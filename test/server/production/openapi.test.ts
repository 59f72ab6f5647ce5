import { describeApi } from '@humraah/backend/router/describe-api';
import { expect, it } from 'vitest';
import published from '../../../docs/openapi.json';

it('publishes the OpenAPI file that `npm run openapi` would write', () => {
  expect(published).toEqual(JSON.parse(JSON.stringify(describeApi())));
});
