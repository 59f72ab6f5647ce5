import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';

import { Icon, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import type { BookingDraft } from '@/store/booking-store';
import { useStyles } from '../quote.style';
import type { QuoteState } from '../use-quote';
import { GuestSheet } from './guest-sheet';
import { OptionsSheet } from './options-sheet';

/** Keeps the less usual choices behind one row, which names those that are switched on. */
export function TripOptions({ page }: { page: QuoteState }): ReactElement {
  const styles = useStyles();
  const { draft, editDraft } = page;
  const [openSheet, setOpenSheet] = useState<'options' | 'guest' | null>(null);
  const chosen = describeChosen(draft);
  const usualHint = draft.scheduledAt ? 'taxiOptions.hintLater' : 'taxiOptions.hintNow';
  const hint = t(page.canAskForWoman ? 'companions.women.optionsHint' : usualHint);

  return (
    <>
      <Touchable
        aria-label={t('taxiOptions.title')}
        aria-valuetext={chosen || hint}
        onPress={() => setOpenSheet('options')}
        style={styles.options}
      >
        <Icon icon={SlidersHorizontal} size={18} color={chosen ? 'primary' : 'text'} />
        {!chosen && <Text variant="label">{t('taxiOptions.title')}</Text>}
        <Text
          variant={chosen ? 'label' : 'caption'}
          color={chosen ? 'primary' : 'textMuted'}
          numberOfLines={chosen ? 2 : 1}
          style={styles.chosenOptions}
        >
          {chosen || hint}
        </Text>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Touchable>
      {openSheet === 'options' && (
        <OptionsSheet
          page={page}
          onEditGuest={() => setOpenSheet('guest')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'guest' && (
        <GuestSheet
          guest={draft.guest}
          onSave={(guest) => editDraft({ guest })}
          onClose={() => setOpenSheet('options')}
        />
      )}
    </>
  );
}

function describeChosen(draft: BookingDraft): string {
  const { womanDriver, guest, waitS, scheduledAt, keepSearching } = draft;
  const options = [
    womanDriver && t('companions.women.driver'),
    guest && t('taxiOptions.guest.for', { name: guest.name }),
    waitS !== null && t('taxiOptions.thereAndBack.summary', { duration: formatDuration(waitS) }),
    scheduledAt && keepSearching && t('taxiOptions.keepSearching.label'),
  ];
  return options.filter(Boolean).join(' · ');
}
