import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { announce } from '@/hooks/use-announcement';
import { makeStyles, useTheme } from '@/theme';
import type { Action } from './button';
import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

const SHORT_MS = 3500;
const LONG_MS = 7000;

interface ToastOptions {
  kind?: 'info' | 'success' | 'error';
  action?: Pick<Action, 'label' | 'onPress'>;
}

interface Toast extends ToastOptions {
  id: number;
  message: string;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Says something briefly, from anywhere. A newer toast replaces the one on screen. */
export function showToast(message: string, options?: ToastOptions): void {
  useToastStore.setState(({ toast }) => ({
    toast: { id: (toast?.id ?? 0) + 1, message, ...options },
  }));
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Mount this once. Toasts show under the top bar, clear of the keyboard and the buttons. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (toast) announce(toast.message);
  }, [toast]);

  // Portals stack in the order they mount, so a new one for each toast lies above any open sheet.
  return (
    toast && (
      <Portal key={toast.id}>
        <ToastCard {...toast} />
      </Portal>
    )
  );
}

function ToastCard({ message, kind, action }: Toast): ReactElement {
  const styles = useStyles();
  const { colors, paints } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Snackbar
      visible
      duration={action || kind === 'error' ? LONG_MS : SHORT_MS}
      onDismiss={hideToast}
      // ToastHost announces the message on both platforms, so Android must not say it again.
      accessibilityLiveRegion="none"
      pointerEvents={action ? 'auto' : 'none'}
      wrapperStyle={[styles.frame, { top }]}
      style={styles.toast}
      contentStyle={styles.content}
    >
      <Row gap="md">
        {kind === 'success' && <CircleCheck size={20} color={colors.bannerAccent} />}
        {kind === 'error' && <CircleAlert size={20} color={paints.orange} />}
        <Text role="alert" variant="label" color="onBanner" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="label" weight="bold" color="bannerAccent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Snackbar>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  frame: { bottom: 'auto', marginTop: sizes.topBar },
  toast: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  content: { marginVertical: 0 },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
}));
