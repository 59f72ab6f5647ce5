import type { Place } from '@humraah/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Column, Divider, IconButton, Row, stopKindAt } from '@/components';
import { PlaceField } from '@/features/places/place-field';
import { t } from '@/i18n';
import type { RideDraft } from '@/store/stored-shapes';
import { useStyles } from '../offer-ride.style';
import { insertStop, numberOfStop } from '../stop-order';

interface StopFieldsProps {
  stops: RideDraft['stops'];
  /** This has the recommended stops too, so that a stop has the same number as on the map. */
  route: Place[];
  onChange: (stops: RideDraft['stops']) => void;
}

export function StopFields({ stops, route, onChange }: StopFieldsProps): ReactElement {
  return (
    <Column>
      {stops.map((place, idx) => (
        <Column key={idx}>
          {idx > 0 && <Divider />}
          <Row gap="xs">
            <StopField stops={stops} route={route} idx={idx} onChange={onChange} />
            {idx === 0 && (
              <IconButton
                icon={ArrowUpDown}
                label={t('hosting.route.reverse')}
                disabled={stops.every((stop) => !stop)}
                onPress={() => onChange([...stops].reverse())}
              />
            )}
            {place && stopKindAt(idx, stops.length) === 'stop' && (
              <StopButtons stops={stops} idx={idx} place={place} onChange={onChange} />
            )}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

interface StopProps extends StopFieldsProps {
  idx: number;
}

function StopField({ stops, route, idx, onChange }: StopProps): ReactElement {
  const styles = useStyles();
  const kind = stopKindAt(idx, stops.length);
  const place = stops[idx];
  const number = place ? numberOfStop(route, place) : idx;
  const name = kind === 'stop' ? t('common.stopNumber', { number }) : t(`hosting.route.${kind}`);
  return (
    <PlaceField
      kind={kind}
      number={number}
      name={name}
      place={place}
      numberOfLines={2}
      style={styles.stop}
      onChoose={(chosen) => onChange(stops.map((stop, at) => (at === idx ? chosen : stop)))}
    />
  );
}

function StopButtons({
  stops,
  idx,
  place,
  onChange,
}: Omit<StopProps, 'route'> & { place: Place }): ReactElement {
  const others = stops.filter((_, at) => at !== idx);
  return (
    <>
      {idx > 1 && (
        <IconButton
          icon={ArrowUp}
          label={t('hosting.route.moveUp', { place: place.label })}
          onPress={() => onChange(insertStop(others, idx - 1, place))}
        />
      )}
      <IconButton
        icon={X}
        label={t('hosting.route.remove', { place: place.label })}
        onPress={() => onChange(others)}
      />
    </>
  );
}
