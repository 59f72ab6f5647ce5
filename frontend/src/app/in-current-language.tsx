import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useLanguage } from '@/i18n';

function InCurrentLanguage({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useLanguage()}>{children}</Fragment>;
}

/** A screen layout that draws the screen afresh when the language changes, where it stands. */
export function inCurrentLanguage({ children }: { children: ReactNode }): ReactElement {
  return <InCurrentLanguage>{children}</InCurrentLanguage>;
}
