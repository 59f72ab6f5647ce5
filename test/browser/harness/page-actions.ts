import { istDate } from '@humraah/contract';
import type { Language } from '@humraah/contract';
import { setPhoneLanguage, t, type TextKey } from '@humraah/frontend/src/i18n/index';
import type { Page } from 'playwright-core';
import sharp from 'sharp';

const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'switch', 'checkbox'] as const;

const SPECIMEN_CARD = `<svg xmlns="http://www.w3.org/2000/svg" width="856" height="540">
  <rect width="856" height="540" fill="#E8EEF4"/><rect width="856" height="96" fill="#33597F"/>
  <rect x="56" y="150" width="220" height="280" rx="12" fill="#C5D2E0"/>
  <g fill="#8298AF"><circle cx="166" cy="260" r="56"/><path d="M76 430a90 96 0 0 1 180 0z"/></g>
  <path d="M340 180h380M340 250h280M340 320h440M340 390h220" stroke="#A9B9CA" stroke-width="26"/>
</svg>`;

type Words = string | RegExp;

/**
 * Returns the actions that a test can take on a page. They find only what is on the frontmost
 * screen.
 */
export function createPageActions(page: Page, language: Language) {
  function control(name: Words) {
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((any, next) => any.or(next))
      .or(
        page
          .getByRole('button')
          .or(page.getByRole('radio'))
          .or(page.getByRole('tab'))
          .filter({ has: page.getByText(name, { exact: true }) }),
      )
      .last();
  }

  function text(words: Words) {
    const isInFront = page.locator(':not([aria-hidden="true"] *, [inert] *)');
    return page.getByText(words).and(isInFront).filter({ visible: true }).last();
  }

  function field(label: Words) {
    return page
      .getByRole('textbox', { name: label })
      .or(page.getByRole('searchbox', { name: label }))
      .first();
  }

  return {
    /** Returns the app's own wording, in this phone's language. */
    t(key: TextKey, values?: Record<string, string | number>) {
      setPhoneLanguage(language);
      return t(key, values);
    },
    control,
    text,
    field,
    tap: (name: Words) => control(name).click(),
    type: (label: Words, value: string) => field(label).fill(value),
    see: (words: Words) => text(words).waitFor(),
    scrollTo: (words: Words) =>
      text(words).evaluate((node) => node.scrollIntoView({ block: 'center' })),

    /** Answers the date picker that the app has opened. */
    async pickDate(when: Date | string) {
      const moment = new Date(when);
      const picker = page.getByTestId('date-time-picker');
      const time = moment.toLocaleTimeString('en-GB', {
        timeZone: 'Asia/Kolkata',
        timeStyle: 'short',
      });
      await picker.waitFor();
      for (const input of await picker.getByLabel('Date', { exact: true }).all())
        await input.fill(istDate(moment));
      for (const input of await picker.getByLabel('Time', { exact: true }).all())
        await input.fill(time);
      await picker.getByRole('button').last().click();
    },

    /** Taps the control that opens the camera or the library, and hands it a drawing of a card. */
    async pickPhoto(name: Words) {
      const buffer = await sharp(Buffer.from(SPECIMEN_CARD)).jpeg().toBuffer();
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        control(name).click(),
      ]);
      await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    },
  };
}
