import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { Column } from '@/components/column';
import { Text } from '@/components/text';

export function UploadProgress({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.min(100, Math.round(progress * 100));
  return (
    <Column accessible role="progressbar" gap="xs">
      <Text variant="caption">{t('profile.photo.sending', { percent })}</Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  track: { overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.divider },
  done: { height: 6, backgroundColor: colors.primary },
}));
