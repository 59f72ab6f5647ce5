import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '@/theme';

interface TouchableProps extends AccessibilityProps, Pick<PressableProps, 'hitSlop' | 'testID'> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes its children tappable. A press shows a ripple on Android and a shade on iOS. */
export function Touchable({ onPress, children, ...rest }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      accessibilityRole="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
