import { formatPhone, formatRupees, MAX_STOPS_BETWEEN } from '@humraah/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Button, Chip, ChipGroup, Column, Row, Sheet, SwitchRow, Text } from '@/components';
import { formatSearchTimes } from '@/features/taxi/keep-searching-note';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import type { QuoteState } from '../use-quote';
import { WomanDriverSwitch } from './woman-driver-switch';

const WAITS_S = [15, 30, 60, 120, 180, 240, 480].map((minutes) => minutes * 60);
const USUAL_WAIT_S = 30 * 60;

interface OptionsSheetProps {
  page: QuoteState;
  onEditGuest: () => void;
  onClose: () => void;
}

/** Each choice goes into the draft at once, so closing the sheet loses nothing. */
export function OptionsSheet({ page, onEditGuest, onClose }: OptionsSheetProps): ReactElement {
  const rules = useRules();
  const { scheduledAt, keepSearching } = page.draft;
  return (
    <Sheet visible title={t('taxiOptions.title')} onClose={onClose}>
      <WomanDriverSwitch page={page} />
      {scheduledAt && (
        <SwitchRow
          icon={Radar}
          tone="warning"
          label={t('taxiOptions.keepSearching.label')}
          caption={t('taxiOptions.keepSearching.hint', formatSearchTimes(rules, scheduledAt))}
          value={keepSearching}
          onChange={(isOn) => page.editDraft({ keepSearching: isOn })}
        />
      )}
      <ThereAndBack page={page} />
      <ForSomeoneElse page={page} onEditGuest={onEditGuest} onClose={onClose} />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

function ThereAndBack({ page: { draft, editDraft } }: { page: QuoteState }): ReactElement {
  const rate = formatRupees(useRules().fares[draft.vehicleClass].perMinPaise);
  const isOn = draft.waitS !== null;
  // The drop-off becomes a stop, so it needs a place among them.
  const hasRoom = draft.stops.length - 2 < MAX_STOPS_BETWEEN;
  const place = draft.stops.at(-1)?.label ?? '';
  return (
    <>
      <SwitchRow
        icon={Repeat}
        tone="info"
        label={t('taxiOptions.thereAndBack.label')}
        caption={t(`taxiOptions.thereAndBack.${hasRoom ? 'hint' : 'tooManyStops'}`, { place })}
        value={isOn}
        disabled={!hasRoom && !isOn}
        onChange={() => editDraft({ waitS: isOn ? null : USUAL_WAIT_S })}
      />
      {isOn && (
        <Column gap="xs">
          <Text variant="label">{t('taxiOptions.thereAndBack.waitTime')}</Text>
          <ChipGroup>
            {WAITS_S.map((waitS) => (
              <Chip
                key={waitS}
                label={formatDuration(waitS)}
                selected={waitS === draft.waitS}
                onPress={() => editDraft({ waitS })}
              />
            ))}
          </ChipGroup>
          <Text variant="caption">{t('taxiOptions.thereAndBack.waitCost', { rate })}</Text>
        </Column>
      )}
    </>
  );
}

function ForSomeoneElse({ page, onEditGuest, onClose }: OptionsSheetProps): ReactElement {
  const { guest, stops } = page.draft;
  return (
    <>
      <SwitchRow
        icon={UserRound}
        tone="seats"
        label={t('taxiOptions.guest.label')}
        caption={guest ? `${guest.name}\n${formatPhone(guest.phone)}` : t('taxiOptions.guest.hint')}
        value={guest !== null}
        disabled={page.draft.womanDriver}
        onChange={(isOn) => (isOn ? onEditGuest() : page.editDraft({ guest: null }))}
      />
      {guest && (
        <Column gap="sm">
          {/* The pickup starts as the booker's own position, which is seldom the guest's. */}
          <Text color="textSecondary">
            {t('taxiOptions.guest.pickup', { name: guest.name, place: stops[0]?.label ?? '' })}
          </Text>
          <Row wrap>
            <Button
              variant="secondary"
              size="small"
              icon={MapPin}
              label={t('taxiOptions.guest.changePickup')}
              onPress={() => {
                onClose();
                page.editPickup();
              }}
            />
            <Button
              variant="quiet"
              size="small"
              label={t('taxiOptions.guest.edit')}
              onPress={onEditGuest}
            />
          </Row>
        </Column>
      )}
    </>
  );
}
