import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme, type Theme } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof Theme['spacing'];
  align?: ViewStyle['alignItems'];
  /** Takes the room that is left in its row, so that long text wraps. */
  grow?: boolean;
}

export function Column({ gap, align, grow, style, ...rest }: ColumnProps): ReactElement {
  const { spacing } = useTheme();
  const layout: ViewStyle = { alignItems: align, gap: gap && spacing[gap] };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}
