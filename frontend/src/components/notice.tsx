import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Button, type Action } from './button';
import { Column } from './column';
import { Text } from './text';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  brand: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon: Glyph = ICONS[tone] ?? Info,
  action,
  style,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { main, tint } = useTheme().tones[tone];
  useAnnouncement(tone === 'neutral' ? null : (title ?? message));
  return (
    <View style={[styles.notice, { backgroundColor: tint }, style]}>
      <Glyph size={20} color={main} />
      <Column grow align="flex-start">
        {title ? (
          <Text weight="semibold" style={{ color: main }}>
            {title}
          </Text>
        ) : null}
        <Text role={tone === 'danger' ? 'alert' : undefined}>{message}</Text>
        {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
      </Column>
    </View>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.md },
  action: { marginTop: spacing.sm },
}));
