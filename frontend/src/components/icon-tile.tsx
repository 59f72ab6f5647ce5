import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme, type Tone } from '@/theme';
import { Badge } from './badge';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  round?: boolean;
  /** Fills the tile with the tone's main colour instead of its tint. */
  solid?: boolean;
  badge?: number | boolean;
}

export function IconTile({
  icon: Glyph,
  tone = 'brand',
  size = 40,
  round,
  solid,
  badge,
}: IconTileProps): ReactElement {
  const { colors, tones } = useTheme();
  const { main, tint } = tones[tone];
  const tile: ViewStyle = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * (round ? 0.5 : 0.3),
    backgroundColor: solid ? main : tint,
  };
  return (
    <View style={tile}>
      <Glyph size={Math.round(6 + size * 0.35)} color={solid ? colors.onPrimary : main} />
      <Badge value={badge} />
    </View>
  );
}
