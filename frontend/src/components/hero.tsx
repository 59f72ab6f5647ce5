import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useBackAction } from '@/hooks/use-back-action';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { Column } from './column';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';
import type { HeaderProps } from './top-bar';

export function Hero({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: HeaderProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const goBack = useBackAction(onBack);
  return (
    <View style={styles.hero}>
      <View style={styles.ring} />
      {goBack || title || actions ? (
        <Row gap="md">
          {goBack && (
            <IconButton
              variant="onHero"
              icon={ArrowLeft}
              label={t('common.back')}
              onPress={goBack}
            />
          )}
          <Column grow>
            {title ? (
              <Text role="heading" variant="hero" color="onHero">
                {title}
              </Text>
            ) : null}
            {subtitle ? <Text color="onHero">{subtitle}</Text> : null}
          </Column>
          {actions}
        </Row>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  hero: {
    overflow: 'hidden',
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.hero,
  },
  ring: {
    position: 'absolute',
    right: -70,
    bottom: -130,
    width: 200,
    height: 200,
    borderRadius: radii.full,
    borderWidth: 32,
    borderColor: colors.heroPanel,
    opacity: 0.55,
  },
}));
