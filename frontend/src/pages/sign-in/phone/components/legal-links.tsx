import type { ReactElement } from 'react';

import { Button, Column, Row, Text } from '@/components';
import { openLegalPage } from '@/features/links/open-outside';
import { t } from '@/i18n';

const AGREED_PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  return (
    <Column>
      <Text variant="caption" align="center">
        {t('signIn.phone.agreement')}
      </Text>
      <Row justify="center" wrap>
        {AGREED_PAGES.map((page) => (
          <Button
            key={page}
            variant="quiet"
            size="small"
            label={t(`profile.help.pages.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </Row>
    </Column>
  );
}
