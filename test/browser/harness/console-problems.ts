import type { Page } from 'playwright-core';

/** Said by the browser or by react-native-web, about things that are in order on a phone. */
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
export function gatherComplaints(page: Page) {
  const complaints = new Set<string>();
  page.on('pageerror', (error) => complaints.add(error.message));
  page.on('console', (message) => {
    const isComplaint = message.type() === 'warning' || message.type() === 'error';
    if (isComplaint && !BROWSER_ONLY.some((known) => known.test(message.text()))) {
      complaints.add(message.text());
    }
  });
  return complaints;
}
