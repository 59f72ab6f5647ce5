import type { ReactElement, ReactNode } from 'react';

import { Column, Screen, Text } from '@/components';
import { makeStyles } from '@/theme';

interface SignInScreenProps {
  title: string;
  subtitle: string;
  aboveTitle?: ReactNode;
  children: ReactNode;
}

/** Lays out one step of signing in, with its heading above its form. */
export function SignInScreen({
  title,
  subtitle,
  aboveTitle,
  children,
}: SignInScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen
      contentStyle={styles.form}
      hero={
        <Column gap="lg" style={styles.heading}>
          {aboveTitle}
          <Column gap="xs">
            <Text role="heading" variant="hero" color="onHero">
              {title}
            </Text>
            <Text color="onHero">{subtitle}</Text>
          </Column>
        </Column>
      }
    >
      {children}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  form: { padding: spacing.xl, paddingBottom: spacing.lg },
  heading: { paddingHorizontal: spacing.sm },
}));
