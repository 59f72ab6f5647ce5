import { MAX_SEARCH_LENGTH } from '@humraah/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Row, StopDot, stopKindAt, Text, TextField, Touchable } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../place-search.style';
import type { PlaceSearch } from '../use-place-search';

/** One stop: a search box while it is being chosen, and its name otherwise. */
export function StopRow({ idx, search }: { idx: number; search: PlaceSearch }): ReactElement {
  const styles = useStyles();
  const { stops, typed } = search;
  const place = stops[idx];
  const kind = stopKindAt(idx, stops.length);
  const name = kind === 'stop' ? t('common.stopNumber', { number: idx }) : t(`common.${kind}`);
  const shown = place?.label ?? t(`taxi.stops.${kind}Hint`);
  const hasStopsBetween = stops.length > 2;

  const removeButton = hasStopsBetween && idx > 0 && (
    <IconButton
      icon={X}
      label={t('taxi.stops.remove', { stop: name })}
      onPress={() => search.remove(idx)}
    />
  );
  const clearButton = (
    <IconButton icon={X} label={t('places.clearSearch')} onPress={() => search.setTyped('')} />
  );

  return (
    <Row gap="xs">
      <StopDot kind={kind} number={idx} />
      {idx === search.activeIdx ? (
        <TextField
          label={name}
          hideLabel
          placeholder={shown}
          value={typed}
          onChangeText={search.setTyped}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          trailing={typed ? clearButton : removeButton}
          style={styles.field}
        />
      ) : (
        <View style={[styles.field, styles.restingField]}>
          <Touchable
            aria-label={`${name}: ${shown}`}
            onPress={() => search.activate(idx)}
            style={styles.place}
          >
            <Text variant="bodyLarge" color={place ? 'heading' : 'textSecondary'} numberOfLines={1}>
              {shown}
            </Text>
          </Touchable>
          {removeButton}
        </View>
      )}
      <View style={styles.side}>
        {idx > 0 && !typed && (
          <IconButton
            icon={hasStopsBetween ? ArrowUp : ArrowUpDown}
            label={hasStopsBetween ? t('taxi.stops.moveUp', { stop: name }) : t('taxi.stops.swap')}
            onPress={() => search.moveUp(idx)}
          />
        )}
      </View>
    </Row>
  );
}
