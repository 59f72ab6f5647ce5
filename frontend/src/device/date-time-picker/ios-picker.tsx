import NativePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { makeStyles, useTheme } from '@/theme';
import type { DateTimePickerProps } from '../device';
import { getStartingValue, INDIA_TIME_ZONE } from './limits';

// This is not a Sheet, whose drag to close would take the swipes meant for the wheels.
export function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, minimumDate, maximumDate, title, language = 'en', onConfirm, onCancel } = props;
  const styles = useStyles();
  const { colors, isDark, spacing } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [value, setValue] = useState(() => getStartingValue(props));

  return (
    <Modal transparent animationType="fade" onRequestClose={() => onCancel()}>
      <View style={styles.scrim} onAccessibilityEscape={() => onCancel()}>
        <Pressable aria-hidden onPress={() => onCancel()} style={styles.outside} />
        <View style={[styles.panel, { paddingBottom }]}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <NativePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={value}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            timeZoneName={INDIA_TIME_ZONE}
            locale={`${language}-IN`}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, picked) => setValue(picked)}
            style={styles.picker}
          />
          <Row gap="md">
            <Button grow variant="secondary" label={props.cancelLabel} onPress={() => onCancel()} />
            <Button grow label={props.confirmLabel} onPress={() => onConfirm(value)} />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  picker: { alignSelf: 'center' },
}));
