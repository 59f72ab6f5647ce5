import type { Language } from '@humraah/contract';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';

import { Icon, Mark, Row, Text, Touchable } from '@/components';
import { chooseLanguage, t, useLanguage } from '@/i18n';
import { useStyles } from '../phone.style';

const OTHER_LANGUAGE: Record<Language, Language> = { en: 'hi', hi: 'en' };

export function BrandRow(): ReactElement {
  const styles = useStyles();
  const otherLanguage = OTHER_LANGUAGE[useLanguage()];
  return (
    <Row justify="space-between">
      <Mark tile />
      <Touchable style={styles.language} onPress={() => chooseLanguage(otherLanguage)}>
        <Icon icon={Languages} size={18} color="onHero" />
        <Text variant="label" color="onHero">
          {t('signIn.otherLanguage')}
        </Text>
      </Touchable>
    </Row>
  );
}
