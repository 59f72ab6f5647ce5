/** Markup that is safe to put in a page as it is. */
export class Html {
  constructor(readonly source: string) {}
}

type Fragment = Html | string | number | null | undefined | false | Fragment[];

/** A template tag that escapes every value, except those that are already `Html`. */
export function html(parts: TemplateStringsArray, ...values: Fragment[]): Html {
  return new Html(String.raw({ raw: parts }, ...values.map(render)));
}

function render(value: Fragment): string {
  if (value instanceof Html) return value.source;
  if (Array.isArray(value)) return value.map(render).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
