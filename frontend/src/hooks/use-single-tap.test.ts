import { renderHook } from '@testing-library/react-native';

import { useSingleTap } from './use-single-tap';

function aGuardedTap() {
  const onTap = jest.fn();
  return { onTap, tap: renderHook(() => useSingleTap<[string]>(onTap)).result.current };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  [800, 1],
  [1500, 2],
])('counts two taps %i ms apart as %i', (gapMs, count) => {
  const { onTap, tap } = aGuardedTap();

  tap('On my way');
  jest.advanceTimersByTime(gapMs);
  tap('On my way');

  expect(onTap).toHaveBeenCalledTimes(count);
});

it('counts a quick tap on something else', () => {
  const { onTap, tap } = aGuardedTap();

  tap('On my way');
  tap('I am here');

  expect(onTap).toHaveBeenCalledTimes(2);
});
