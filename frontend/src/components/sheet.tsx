import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { t } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { AnnouncedText } from './announced-text';
import { Column } from './column';
import { IconButton } from './icon-button';
import { KeyboardSafeView } from './keyboard-safe-view';
import { Overlay } from './overlay';
import { Row } from './row';
import { RevealContext, useRevealingScroll } from './scroll-into-view';
import { Text } from './text';

const FADE_MS = 160;

interface OpenSheetProps {
  title: string;
  subtitle?: string;
  /** This is called for the cross, a tap outside, a drag down and Android's back button. */
  onClose: () => void;
  /** Turn this off while `onClose` may keep the sheet open, because a drag cannot be undone. */
  closesOnDrag?: boolean;
  children: ReactNode;
}

/** A sheet is as tall as its content, scrolls when that is too tall, and clears the keyboard. */
export function Sheet({
  visible,
  ...sheet
}: OpenSheetProps & { visible: boolean }): ReactElement | null {
  if (!visible) return null;
  return (
    <Overlay>
      <OpenSheet {...sheet} />
    </Overlay>
  );
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  closesOnDrag = true,
  children,
}: OpenSheetProps): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + spacing.lg;
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const { contentRef, scrollProps, reveal } = useRevealingScroll(scrollRef);

  const closeOnBack = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    // A keyboard left open by the screen behind would cover the sheet.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => closeOnBack());
    return () => back.remove();
  }, []);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      style={styles.scrim}
    >
      <Pressable aria-hidden onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      <KeyboardSafeView>
        <BottomSheet
          // Otherwise iOS reads the sheet as one element and hides its controls.
          accessible={false}
          enablePanDownToClose={closesOnDrag}
          onClose={onClose}
          topInset={top + spacing.lg}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <BottomSheetScrollView
            {...scrollProps}
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
          >
            <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
              <Row>
                <Column grow>
                  <AnnouncedText role="heading" variant="headline">
                    {title}
                  </AnnouncedText>
                  {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
                </Column>
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  onPress={onClose}
                  style={styles.close}
                />
              </Row>
              <RevealContext value={reveal}>{children}</RevealContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </KeyboardSafeView>
    </Animated.View>
  );
}

// The library's own background and handle are read out by screen readers, in English only.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  close: { alignSelf: 'flex-start', marginRight: -spacing.sm },
}));
