import type { LatLon, Place } from '@humraah/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useNamedPosition } from '@/api/places';
import { AnnouncedText, Button, Column, MapScreen, PIN_HEIGHT, StopPin, Text } from '@/components';
import type { StopKind } from '@/components/stop-dot';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { FullScreen } from './full-screen';

interface PinPickerProps {
  kind: StopKind;
  startAt?: LatLon;
  hint?: string;
  onChoose: (place: Place) => void;
  onClose: () => void;
}

/** The pin stands still in the middle, and the map is dragged under it. */
export function PinPicker({
  kind,
  startAt,
  hint = t('places.pin.hint'),
  onChoose,
  onClose,
}: PinPickerProps): ReactElement {
  const { Map } = device();
  const [start] = useState(startAt);
  const [spot, setSpot] = useState(startAt);
  const { data: named, isError, isPaused, isPlaceholderData, refetch } = useNamedPosition(spot);
  useEffect(() => Keyboard.dismiss(), []);

  function describeSpot(): string {
    if (!spot) return t('places.pin.unplaced');
    if (isError || isPaused) return t('places.pin.unnamed');
    return named?.place.label ?? t('places.pin.naming');
  }

  const isUnserved = named?.isServed === false;
  return (
    <FullScreen onClose={onClose}>
      <MapScreen
        onBack={onClose}
        renderMap={(covered) =>
          // The map centres itself once, so it waits until the panel has been measured.
          covered.bottom > 0 && (
            <>
              <Map
                centre={start}
                padding={covered}
                onCentreChange={setSpot}
                accessibilityLabel={t('places.pin.map')}
              />
              <View style={[styles.pin, covered]}>
                <StopPin kind={kind} />
              </View>
            </>
          )
        }
        footer={
          isError ? (
            <Button label={t('common.tryAgain')} onPress={() => void refetch()} />
          ) : (
            <Button
              label={t('places.pin.confirm')}
              disabled={!named?.isServed || isPlaceholderData}
              onPress={() => named && onChoose(named.place)}
            />
          )
        }
      >
        {/* The panel always has three lines, because a change of height would move the pin. */}
        <Column gap="xs">
          <Text variant="caption" numberOfLines={1}>
            {hint}
          </Text>
          <AnnouncedText variant="title" numberOfLines={1}>
            {describeSpot()}
          </AnnouncedText>
          <Text color={isUnserved ? 'danger' : 'textSecondary'} numberOfLines={1}>
            {isUnserved ? t('places.pin.notServed') : named?.place.area || '\u00a0'}
          </Text>
        </Column>
      </MapScreen>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    // The padding puts the pin's tip, rather than its middle, on the map's centre.
    paddingBottom: PIN_HEIGHT,
    pointerEvents: 'none',
  },
});
