import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackAction, type BackAction } from '@/hooks/use-back-action';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: BackAction;
  /** These buttons are shown at the right end of the header. */
  actions?: ReactNode;
}

export function TopBar({ title, subtitle, onBack, actions }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const goBack = useBackAction(onBack);
  return (
    <View style={[styles.frame, { paddingTop: top }]}>
      <Appbar style={styles.bar}>
        <View style={styles.side}>
          {goBack && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />}
        </View>
        <View style={styles.titles}>
          <Text role="heading" variant="title" align="center" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" align="center" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.side}>{actions}</View>
      </Appbar>
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  frame: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: {
    // Paper's fixed height is cleared, so that the bar grows with a long title or large text.
    height: null,
    minHeight: sizes.topBar,
    paddingHorizontal: spacing.sm,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touch },
  titles: { flex: 1, padding: spacing.xs },
}));
