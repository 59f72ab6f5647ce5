import type { Place } from '@humraah/contract';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { StopDot, Text, Touchable } from '@/components';
import type { StopKind } from '@/components/stop-dot';
import { makeStyles } from '@/theme';
import { PlacePicker } from './place-picker';

interface PlaceFieldProps {
  kind: StopKind;
  /** A stop between the two ends shows this number in its dot. */
  number?: number;
  name: string;
  placeholder?: string;
  place: Place | null | undefined;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
  onChoose: (place: Place) => void;
}

/** Shows one stop of a journey, and opens the place picker when it is tapped. */
export function PlaceField({
  kind,
  number,
  name,
  placeholder = name,
  place,
  numberOfLines = 1,
  style,
  onChoose,
}: PlaceFieldProps): ReactElement {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Touchable
        aria-label={place ? `${name}: ${place.label}` : name}
        onPress={() => setIsPicking(true)}
        style={[styles.field, style]}
      >
        <StopDot kind={kind} number={number} />
        <Text
          variant="row"
          weight={place ? 'semibold' : 'medium'}
          color={place ? 'heading' : 'textMuted'}
          numberOfLines={numberOfLines}
          style={styles.label}
        >
          {place?.label ?? placeholder}
        </Text>
      </Touchable>
      <PlacePicker
        visible={isPicking}
        kind={kind}
        title={name}
        onChoose={onChoose}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touch },
  label: { flex: 1 },
}));
