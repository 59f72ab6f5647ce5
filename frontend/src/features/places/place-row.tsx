import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Column, IconTile, Text, Touchable } from '@/components';
import { makeStyles, type Tone } from '@/theme';

interface PlaceRowProps {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  caption?: string;
  warning?: string;
  distance?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** This row is shorter than a MenuRow, so that several fit above the keyboard. */
export function PlaceRow({
  icon,
  tone = 'neutral',
  label,
  caption,
  warning,
  distance,
  disabled,
  onPress,
}: PlaceRowProps): ReactElement {
  return (
    <Touchable disabled={disabled} onPress={onPress} style={useStyles().row}>
      <IconTile icon={icon} tone={tone} size={36} round />
      <Column grow>
        <Text variant="row" color={disabled ? 'textMuted' : 'heading'} numberOfLines={2}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
        {warning ? (
          <Text variant="caption" weight="medium" color="warning">
            {warning}
          </Text>
        ) : null}
      </Column>
      {distance ? <Text variant="caption">{distance}</Text> : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
