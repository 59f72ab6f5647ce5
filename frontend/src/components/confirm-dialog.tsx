import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { AnnouncedText } from './announced-text';
import { Button } from './button';
import { Column } from './column';
import { IconTile } from './icon-tile';
import { KeyboardSafeView } from './keyboard-safe-view';
import { Overlay } from './overlay';
import { Text } from './text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** While true, the dialog cannot be dismissed. */
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = t('common.notNow'),
  destructive,
  loading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Overlay>
      <KeyboardSafeView>
        <Modal
          visible
          dismissable={!loading}
          onDismiss={onCancel}
          overlayAccessibilityLabel={t('common.close')}
          contentContainerStyle={styles.dialog}
        >
          <ScrollView
            role="alertdialog"
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Column gap="sm" align="center">
              {/* The icon gives its room to notices or a field, so that both answers stay in view. */}
              {icon && Children.toArray(children).length === 0 && (
                <IconTile icon={icon} tone={destructive ? 'danger' : 'brand'} size={56} round />
              )}
              <AnnouncedText role="heading" variant="headline" align="center">
                {title}
              </AnnouncedText>
              {message ? (
                <Text color="textSecondary" align="center">
                  {message}
                </Text>
              ) : null}
            </Column>
            {children}
            <Column gap="sm">
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                loading={loading}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel}
                variant="secondary"
                disabled={loading}
                onPress={onCancel}
              />
            </Column>
          </ScrollView>
        </Modal>
      </KeyboardSafeView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  dialog: {
    flexShrink: 1,
    maxHeight: '100%',
    marginHorizontal: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  content: { gap: 20, padding: spacing.xl },
}));
