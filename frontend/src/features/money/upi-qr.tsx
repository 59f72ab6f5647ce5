import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/me';
import { Column } from '@/components/column';
import { Text } from '@/components/text';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { QrCode } from './qr-code';
import { useNoteQrOnScreen } from './qr-on-screen';
import { UpiIdNeeded } from './upi-id-sheet';
import { buildUpiLink, type UpiRequest } from './upi-link';

const QR_SIZE = 184;

/** Draws a code that pays the signed-in user. */
export function UpiQr({ amountPaise }: { amountPaise: number }): ReactElement {
  const me = useMe().data;
  useNoteQrOnScreen();
  if (!me?.upiId) return <UpiIdNeeded message={t('money.upi.neededForQr')} />;

  const request = { upiId: me.upiId, name: me.name, amountPaise };
  const caption = t('money.upi.askToScan', { amount: formatRupees(amountPaise) });
  return <UpiRequestQr request={request} caption={caption} />;
}

/** Scanners need the code dark on white in both themes. */
export function UpiRequestQr({
  request,
  caption,
}: {
  request: UpiRequest;
  caption: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column align="center" gap="xs">
      <View
        accessible
        role="img"
        aria-label={t('money.upi.qr', { amount: formatRupees(request.amountPaise) })}
        style={styles.quietZone}
      >
        <QrCode value={buildUpiLink(request)} size={QR_SIZE} />
      </View>
      <Text variant="row" align="center" selectable>
        {request.upiId}
      </Text>
      <Text variant="caption" align="center">
        {caption}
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
