import type { Page } from 'playwright-core';

/** The browser or react-native-web logs these about things that are fine on a phone. */
const BROWSER_ONLY = [
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^BackHandler is not supported on web/,
  /^Blocked aria-hidden on an element/,
];

/** Gathers the page's warnings, errors and crashes as they happen. */
export function collectConsoleProblems(page: Page) {
  const consoleProblems = new Set<string>();
  page.on('pageerror', (error) => consoleProblems.add(error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'warning' || message.type() === 'error';
    if (isProblem && !BROWSER_ONLY.some((known) => known.test(message.text()))) {
      consoleProblems.add(message.text());
    }
  });
  return consoleProblems;
}
