import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { Column, Icon, Row, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { navigationRef } from '@/router/navigation-ref';
import { useStoredValue } from '@/store/stored-value';
import { makeStyles } from '@/theme';
import { isSosOn, storedSos } from './sos-outbox';

/** This bar sits above the tabs, so that "I'm safe" can be found after the trip has left the screen. */
export function SosBar(): ReactElement | null {
  const styles = useStyles();
  const sos = useStoredValue(storedSos);
  if (!sos || !isSosOn(sos)) return null;
  return (
    <Touchable
      onPress={() => navigationRef.navigate('Safety', { tripRef: sos.tripRef })}
      style={styles.bar}
    >
      <Row gap="md">
        <Icon icon={Siren} color="onPrimary" />
        <Column grow>
          <Text variant="row" color="onPrimary">
            {t(sos.reply ? 'sos.on' : 'sos.waiting')}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="onPrimary" />
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.danger,
  },
}));
