import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTheme, type ColorName } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'textSecondary' }: IconProps): ReactElement {
  return <Glyph size={size} color={useTheme().colors[color]} />;
}
