import * as Sentry from '@sentry/react-native';

import type { CrashReports } from '../device';

const LINK = /\b[a-z][\w.+-]*:[^\s'"]+/gi;
const UPI_ID_OR_EMAIL = /[\w.+-]+@[\w.-]+/g;
/** Matches four or more digits in any grouping, as in phones, PINs, cards, plates and coordinates. */
const NUMBER = /\+?\d(?:[ .-]?\d){3,}/g;

/** An error can quote what it failed on, such as a whole UPI link with the payee's name. */
function scrub(text: string | undefined): string | undefined {
  return text
    ?.replace(LINK, '[link]')
    .replace(UPI_ID_OR_EMAIL, '[address]')
    .replace(NUMBER, '[number]');
}

function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { request, extra, breadcrumbs, ...kept } = event;
  return {
    ...kept,
    user: event.user && { id: event.user.id },
    message: scrub(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((error) => ({ ...error, value: scrub(error.value) })),
    },
  };
}

/** Without a DSN, Sentry never starts and nothing leaves the phone. */
export function startCrashReports(dsn: string | undefined): CrashReports {
  if (!dsn) return { setUserId: () => {}, capture: () => {} };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold searches and coordinates, and the native ones pass through no filter of ours.
    maxBreadcrumbs: 0,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    beforeSend: removePersonalData,
  });
  return {
    setUserId: (id) => Sentry.setUser(id === null ? null : { id }),
    capture: (error) => Sentry.captureException(error),
  };
}
