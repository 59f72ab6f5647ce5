import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Text } from './text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Draws the tag as a round pill with a dot, to show a status. */
  status?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Tag({
  label,
  tone = 'neutral',
  icon: Glyph,
  status,
  style,
}: TagProps): ReactElement {
  const styles = useStyles();
  const { main, tint } = useTheme().tones[tone];
  return (
    // The outer row keeps the tag as narrow as its words, in a column too.
    <View style={[styles.frame, style]}>
      <View style={[styles.tag, status && styles.pill, { backgroundColor: tint }]}>
        {Glyph && <Glyph size={13} strokeWidth={2.4} color={main} />}
        {status && !Glyph && <View style={[styles.dot, { backgroundColor: main }]} />}
        <Text variant="badge" style={[styles.label, { color: main }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  frame: { flexDirection: 'row', flexShrink: 1 },
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  pill: { paddingHorizontal: 10, borderRadius: radii.lg },
  dot: { width: 6, height: 6, borderRadius: radii.full },
  label: { flexShrink: 1 },
}));
