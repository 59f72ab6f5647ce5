import { LANGUAGES, type Language } from '@humraah/contract';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';

import { ChoiceRow, Column, MenuRow, Sheet } from '@/components';
import { chooseLanguage, t, useLanguageStore } from '@/i18n';

/**
 * Each language is named in its own script, so that someone who cannot read the current one finds
 * theirs.
 */
const NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };
const CHOICES = [null, ...LANGUAGES];

export function LanguageRow(): ReactElement {
  const { chosenLanguage, phoneLanguage } = useLanguageStore();
  const [isChoosing, setIsChoosing] = useState(false);

  function choose(language: Language | null): void {
    setIsChoosing(false);
    chooseLanguage(language);
  }

  return (
    <>
      <MenuRow
        icon={Languages}
        tone="info"
        label={t('profile.language.title')}
        value={NAMES[chosenLanguage ?? phoneLanguage]}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        visible={isChoosing}
        title={t('profile.language.title')}
        onClose={() => setIsChoosing(false)}
      >
        <Column role="radiogroup" gap="sm">
          {CHOICES.map((language) => (
            <ChoiceRow
              key={language ?? 'phone'}
              label={language ? NAMES[language] : t('profile.language.followPhone')}
              caption={language ? undefined : NAMES[phoneLanguage]}
              selected={language === chosenLanguage}
              onPress={() => choose(language)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
