import { MAX_STOPS_BETWEEN, type Place } from '@humraah/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { Chip, Column, IconButton, Row } from '@/components';
import { PlaceField } from '@/features/places/place-field';
import { PlacePicker } from '@/features/places/place-picker';
import { t } from '@/i18n';
import { useStyles } from '../change-stops.style';

interface StopsAheadProps {
  /** The first of these stops has this index in the whole trip. */
  firstIdx: number;
  stops: Place[];
  onChange: (stops: Place[]) => void;
}

export function StopsAhead(props: StopsAheadProps): ReactElement {
  const { firstIdx, stops, onChange } = props;
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Column gap="sm">
      {stops.map((place, idx) => (
        <StopAhead key={idx} {...props} place={place} idx={idx} />
      ))}
      {firstIdx + stops.length < MAX_STOPS_BETWEEN + 2 && (
        <Row>
          <Chip icon={Plus} label={t('taxi.stops.add')} onPress={() => setIsAdding(true)} />
        </Row>
      )}
      <PlacePicker
        visible={isAdding}
        kind="stop"
        title={t('taxi.stops.add')}
        onChoose={(place) => onChange([...stops.slice(0, -1), place, ...stops.slice(-1)])}
        onClose={() => setIsAdding(false)}
      />
    </Column>
  );
}

function StopAhead({
  firstIdx,
  stops,
  onChange,
  place,
  idx,
}: StopsAheadProps & { place: Place; idx: number }): ReactElement {
  const styles = useStyles();
  const number = firstIdx + idx;
  const isDropOff = idx === stops.length - 1;
  const name = isDropOff ? t('common.dropOff') : t('common.stopNumber', { number });
  const others = stops.filter((_, each) => each !== idx);
  const putAt = (at: number, stop: Place): void =>
    onChange([...others.slice(0, at), stop, ...others.slice(at)]);

  return (
    <Row gap="xs" style={styles.stop}>
      <PlaceField
        kind={isDropOff ? 'dropOff' : 'stop'}
        number={number}
        name={name}
        place={place}
        style={styles.place}
        onChoose={(chosen) => putAt(idx, chosen)}
      />
      {idx > 0 && (
        <IconButton
          icon={ArrowUp}
          label={t('taxi.stops.moveUp', { stop: name })}
          onPress={() => putAt(idx - 1, place)}
        />
      )}
      {others.length > 0 && (
        <IconButton
          icon={X}
          label={t('taxi.stops.remove', { stop: name })}
          onPress={() => onChange(others)}
        />
      )}
    </Row>
  );
}
