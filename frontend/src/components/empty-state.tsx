import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '@/theme';
import { Button, type Action } from './button';
import { Column } from './column';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** This button offers the user a next step. */
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={80} round />
      <Column gap="xs" style={styles.words}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button size="small" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  words: { maxWidth: 300 },
  action: { paddingHorizontal: spacing.xl },
}));
