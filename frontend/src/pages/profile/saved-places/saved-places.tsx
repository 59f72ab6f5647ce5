import type { Place, SavedPlace } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useSavedPlaces } from '@/api/places';
import { refreshQueries } from '@/api/query-client';
import { useAction } from '@/api/use-action';
import { AddButton, MenuGroup, MenuRow, Screen, Text } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { PlacePicker } from '@/features/places/place-picker';
import { SAVED_PLACE_ICONS } from '@/features/places/saved-place';
import { t } from '@/i18n';
import { NameSheet } from './components/name-sheet';
import { SavedPlaceRow } from './components/saved-place-row';

const FIXED_KINDS = ['home', 'work'] as const;

export function SavedPlacesPage(): ReactElement {
  const places = useSavedPlaces();
  const others = places.data?.filter(({ kind }) => kind === 'other') ?? [];
  const [pickingFor, setPickingFor] = useState<Pick<SavedPlace, 'kind' | 'name'>>();
  const [unnamed, setUnnamed] = useState<Place>();
  const save = useAction(api.savePlace);

  function choose(place: Place): void {
    if (!pickingFor) return;
    const { kind, name } = pickingFor;
    if (kind === 'other' && !name) setUnnamed(place);
    else save.mutate({ kind, name, place });
  }

  return (
    <Screen title={t('profile.places.title')} onRefresh={refreshQueries}>
      <QueryView query={places}>
        {(all) => (
          <>
            <Text color="textSecondary">{t('profile.places.intro')}</Text>
            <MenuGroup>
              {FIXED_KINDS.map((kind) => {
                const saved = all.find((place) => place.kind === kind);
                const pick = (): void => setPickingFor({ kind, name: '' });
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
                    onPress={() => setPickingFor(saved)}
                  />
                ))}
              </MenuGroup>
            )}
            <AddButton
              label={t('profile.places.add.other')}
              loading={save.isPending}
              onPress={() => setPickingFor({ kind: 'other', name: '' })}
            />
          </>
        )}
      </QueryView>
      <PlacePicker
        visible={pickingFor !== undefined}
        hideSaved
        title={t('profile.places.choose')}
        onChoose={choose}
        onClose={() => setPickingFor(undefined)}
      />
      {unnamed && (
        <NameSheet
          place={unnamed}
          takenNames={others.map(({ name }) => name)}
          onClose={() => setUnnamed(undefined)}
        />
      )}
    </Screen>
  );
}
