import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <PaperDivider bold style={style} />;
}
