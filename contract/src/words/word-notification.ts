import type { Language } from '../languages';
import { translateReason } from '../ready-reasons';
import { formatPlate } from '../rules/plate';
import { formatRupees } from '../rules/rupees';
import { DELETED_USER_NAME } from '../schemas/account';
import type { AppNotification } from '../schemas/notifications';
import { translate } from './shared-words';
import { wordDayTime, wordFullDate, wordTime } from './word-dates';

export interface NotificationText {
  title: string;
  body: string;
}

/** Words a notification, for the app's inbox and tray and for the server's pushes alike. */
export function wordNotificationIn(
  language: Language,
  { kind, values }: Pick<AppNotification, 'kind' | 'values'>,
  now: Date,
): NotificationText {
  const blanks = {
    name: firstNameOf(values.name) || translate(language, 'notifications.someone'),
    place: values.place ?? '',
    plate: values.plate ? formatPlate(values.plate) : '',
    amount: formatRupees(values.amountPaise ?? 0),
    seats: translate(language, 'notifications.seats', { count: values.seats ?? 1 }),
    when: values.at ? wordDayTime(language, values.at, now) : '',
    date: values.date ? wordFullDate(language, values.date) : '',
    document: translate(language, `notifications.document.${values.docType ?? 'id'}`),
    reason: translateReason(values.reason ?? '', language),
    text: values.text ?? '',
  };
  if (values.searchesUntil) {
    const time = wordTime(language, values.searchesUntil);
    return {
      title: translate(language, 'notifications.stillSearching.title'),
      body: translate(language, 'notifications.stillSearching.body', { ...blanks, time }),
    };
  }
  return {
    title: values.endedBy
      ? translate(language, `notifications.endedBy.${values.endedBy}`)
      : translate(language, `notifications.kinds.${kind}.title`, blanks),
    body: translate(language, `notifications.kinds.${kind}.body`, blanks),
  };
}

/** Returns an empty string for a deleted account, so that a sentence can leave the name out. */
export function firstNameOf(name = ''): string {
  return name === DELETED_USER_NAME ? '' : name.replace(/ .*/, '');
}
