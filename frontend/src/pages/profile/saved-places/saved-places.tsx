import type { ReactElement } from 'react';

import { refreshProfile } from '@/api/profile';
import { AddButton, MenuGroup, MenuRow, Screen, Text } from '@/components';
import { PlacePicker } from '@/features/places/place-picker';
import { SAVED_PLACE_ICONS } from '@/features/places/saved-place';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { NameSheet } from './components/name-sheet';
import { SavedPlaceRow } from './components/saved-place-row';
import { useSavedPlacesPage } from './use-saved-places';

const FIXED_KINDS = ['home', 'work'] as const;

export function SavedPlacesPage(): ReactElement {
  const screen = useSavedPlacesPage();
  const { others, unnamed } = screen;

  return (
    <Screen title={t('profile.places.title')} onRefresh={refreshProfile}>
      <QueryView query={screen.places}>
        {(all) => (
          <>
            <Text color="textSecondary">{t('profile.places.intro')}</Text>
            <MenuGroup>
              {FIXED_KINDS.map((kind) => {
                const saved = all.find((place) => place.kind === kind);
                const pick = (): void => screen.openPicker({ kind, name: '' });
                return saved ? (
                  <SavedPlaceRow key={kind} saved={saved} onPress={pick} />
                ) : (
                  <MenuRow
                    key={kind}
                    icon={SAVED_PLACE_ICONS[kind]}
                    tone="neutral"
                    label={t(`profile.places.add.${kind}`)}
                    onPress={pick}
                  />
                );
              })}
            </MenuGroup>
            {others.length > 0 && (
              <MenuGroup title={t('profile.places.others')}>
                {others.map((saved) => (
                  <SavedPlaceRow
                    key={saved.id}
                    saved={saved}
                    onPress={() => screen.openPicker(saved)}
                  />
                ))}
              </MenuGroup>
            )}
            <AddButton
              label={t('profile.places.add.other')}
              loading={screen.isSaving}
              onPress={() => screen.openPicker({ kind: 'other', name: '' })}
            />
          </>
        )}
      </QueryView>
      <PlacePicker
        visible={screen.isPicking}
        hideSaved
        title={t('profile.places.choose')}
        onChoose={screen.choose}
        onClose={screen.closePicker}
      />
      {unnamed && (
        <NameSheet
          place={unnamed}
          takenNames={others.map(({ name }) => name)}
          onClose={screen.closeNameSheet}
        />
      )}
    </Screen>
  );
}
