import type { Place } from '@humraah/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Column, Divider, IconButton, Row, stopKindAt } from '@/components';
import { PlaceField } from '@/features/places/place-field';
import { t } from '@/i18n';
import { useStyles } from '../offer-ride.style';
import type { RideDraft } from '@/store/stored-shapes';
import { insertStop } from '../stop-order';

interface StopFieldsProps {
  stops: RideDraft['stops'];
  onChange: (stops: RideDraft['stops']) => void;
}

export function StopFields({ stops, onChange }: StopFieldsProps): ReactElement {
  return (
    <Column>
      {stops.map((place, idx) => (
        <Column key={idx}>
          {idx > 0 && <Divider />}
          <Row gap="xs">
            <StopField stops={stops} idx={idx} onChange={onChange} />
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

function StopField({ stops, idx, onChange }: StopProps): ReactElement {
  const styles = useStyles();
  const kind = stopKindAt(idx, stops.length);
  const name =
    kind === 'stop' ? t('common.stopNumber', { number: idx }) : t(`hosting.route.${kind}`);
  return (
    <PlaceField
      kind={kind}
      number={idx}
      name={name}
      place={stops[idx]}
      numberOfLines={2}
      style={styles.stop}
      onChoose={(chosen) => onChange(stops.map((stop, at) => (at === idx ? chosen : stop)))}
    />
  );
}

function StopButtons({ stops, idx, place, onChange }: StopProps & { place: Place }): ReactElement {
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
