import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useIsScreenShort } from '@/hooks/use-is-screen-short';
import { makeStyles, type Tone } from '@/theme';
import { AnnouncedText } from './announced-text';
import { Column } from './column';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface OutcomeProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  highlight?: string;
  message: string;
}

/** Shows the result of a trip or an action at the top of a screen. */
export function Outcome({ icon, tone, title, highlight, message }: OutcomeProps): ReactElement {
  const styles = useStyles();
  const isShort = useIsScreenShort();
  return (
    <Column gap="sm" align="center" style={!isShort && styles.roomy}>
      <IconTile icon={icon} tone={tone} size={isShort ? 44 : 60} round />
      <Column>
        <AnnouncedText role="heading" variant="headline" align="center">
          {title}
        </AnnouncedText>
        {highlight ? (
          <Text variant="hero" color="primary" align="center">
            {highlight}
          </Text>
        ) : null}
      </Column>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ roomy: { padding: spacing.sm } }));
