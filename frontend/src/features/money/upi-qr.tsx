import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/me';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { Column } from '@/components/column';
import { Text } from '@/components/text';
import { QrCode } from './qr-code';
import { useNoteQrOnScreen } from './qr-on-screen';
import { UpiIdNeeded } from './upi-id-sheet';
import { buildUpiLink } from './upi-link';

const QR_SIZE = 184;

/** Draws a code that pays the signed-in user. Scanners need it dark on white in both themes. */
export function UpiQr({ amountPaise }: { amountPaise: number }): ReactElement {
  const styles = useStyles();
  const me = useMe().data;
  useNoteQrOnScreen();
  if (!me?.upiId) return <UpiIdNeeded message={t('money.upi.neededForQr')} />;

  return (
    <Column align="center" gap="xs">
      <View
        accessible
        role="img"
        aria-label={t('money.upi.qr', { amount: formatRupees(amountPaise) })}
        style={styles.quietZone}
      >
        <QrCode
          value={buildUpiLink({ upiId: me.upiId, name: me.name, amountPaise })}
          size={QR_SIZE}
        />
      </View>
      <Text variant="row" align="center" selectable>
        {me.upiId}
      </Text>
      <Text variant="caption" align="center">
        {t('money.upi.askToScan')}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, paints, radii, spacing }) => ({
  quietZone: {
    padding: 20,
    marginBottom: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: paints.white,
  },
}));
