import type { Refused } from '@humraah/dev-server/client/http';

/** Lists the codes of the calls that were refused, out of several that raced. */
export function refusalCodesOf(results: PromiseSettledResult<unknown>[]) {
  return results
    .filter((result) => result.status === 'rejected')
    .map((result) => (result.reason as Refused).code);
}
