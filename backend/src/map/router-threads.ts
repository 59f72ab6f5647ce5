import pLimit from 'p-limit';

/** Valhalla works in libuv's pool of four threads. One stays free for files, DNS and crypto. */
export const ROUTER_THREADS = 3;

/** Runs a call to Valhalla when a thread is free. The threads belong to the whole process. */
export const onRouterThread = pLimit(ROUTER_THREADS);

/** Resolves to null, and never makes the call, if no thread comes free in time. */
export function onRouterThreadWithin<Result>(
  waitMs: number,
  call: () => Promise<Result>,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    let isTooLate = false;
    const timer = setTimeout(() => {
      isTooLate = true;
      resolve(null);
    }, waitMs);

    onRouterThread(async () => {
      clearTimeout(timer);
      if (!isTooLate) resolve(await call());
    }).catch(reject);
  });
}
