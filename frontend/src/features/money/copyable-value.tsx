import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { Column, IconButton, Row, showToast, Text } from '@/components';
import { device } from '@/device/current';
import { makeStyles } from '@/theme';

interface CopyableValueProps {
  label: string;
  value: string;
  copyLabel: string;
  copiedMessage: string;
}

export function CopyableValue({
  label,
  value,
  copyLabel,
  copiedMessage,
}: CopyableValueProps): ReactElement {
  const styles = useStyles();

  async function copy(): Promise<void> {
    await device().links.copy(value);
    showToast(copiedMessage, { kind: 'success' });
  }

  return (
    <Row style={styles.well}>
      <Column grow>
        <Text variant="caption">{label}</Text>
        <Text variant="row" selectable>
          {value}
        </Text>
      </Column>
      <IconButton icon={Copy} label={copyLabel} onPress={copy} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  well: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
