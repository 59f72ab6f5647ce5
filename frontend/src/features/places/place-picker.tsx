import { MAX_SEARCH_LENGTH, type Place } from '@humraah/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { IconButton, Screen, TextField } from '@/components';
import type { StopKind } from '@/components/stop-dot';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { FullScreen } from './full-screen';
import { PlaceChoices } from './place-choices';
import { useCurrentLocation } from './use-current-location';

interface OpenPickerProps {
  title: string;
  /** This decides how the pin looks on the map. */
  kind?: StopKind;
  hideSaved?: boolean;
  /** `onClose` is called straight after this. */
  onChoose: (place: Place) => void;
  onClose: () => void;
}

/** Lets the user search for a place, drop a pin, or choose a current, saved or recent place. */
export function PlacePicker({
  visible,
  ...picker
}: OpenPickerProps & { visible: boolean }): ReactElement | null {
  if (!visible) return null;
  return (
    <FullScreen onClose={picker.onClose}>
      <OpenPicker {...picker} />
    </FullScreen>
  );
}

function OpenPicker({
  title,
  kind = 'pickup',
  hideSaved,
  onChoose,
  onClose,
}: OpenPickerProps): ReactElement {
  const styles = useStyles();
  const here = useCurrentLocation();
  const [typed, setTyped] = useState('');
  return (
    <Screen
      title={title}
      onBack={onClose}
      toolbar={
        <TextField
          label={t('places.searchLabel')}
          hideLabel
          placeholder={t('places.searchHint')}
          icon={Search}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            typed ? (
              <IconButton icon={X} label={t('places.clearSearch')} onPress={() => setTyped('')} />
            ) : null
          }
          style={styles.search}
        />
      }
    >
      <PlaceChoices
        typed={typed}
        here={here}
        kind={kind}
        hideSaved={hideSaved}
        onChoose={(place) => {
          onChoose(place);
          onClose();
        }}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  search: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
