import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackAction, type BackAction } from '@/hooks/use-back-action';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useKeyboardTop } from '@/hooks/use-keyboard-top';
import { t } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { Footer } from './footer';
import { IconButton } from './icon-button';
import { KeyboardSafeView } from './keyboard-safe-view';
import { RevealContext, useRevealingScroll } from './scroll-into-view';

const MIN_MAP_HEIGHT = 120;

interface MapScreenProps {
  /** The map fills the screen, and is told how much of it the controls and the panel cover. */
  renderMap: (covered: { top: number; bottom: number }) => ReactNode;
  onBack?: BackAction;
  /** This floats at the top, beside the back arrow. */
  top?: ReactNode;
  /** These round buttons float at the right, just above the panel. */
  mapButtons?: ReactNode;
  /** The panel's content scrolls when it is too tall. */
  children: ReactNode;
  /** This stays at the bottom of the panel. */
  footer?: ReactNode;
  /** Makes the panel a card with the map all around it, as on Home. */
  floating?: boolean;
  /** At least this much of the map stays in view, unless the keyboard is up. */
  minMapHeight?: number;
}

export function MapScreen({
  renderMap,
  onBack,
  top,
  mapButtons,
  children,
  footer,
  floating,
  minMapHeight = MIN_MAP_HEIGHT,
}: MapScreenProps): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isTyping = useKeyboardTop() !== undefined;
  const goBack = useBackAction(onBack);
  const scrollRef = useRef<ScrollView>(null);
  const { contentRef, scrollProps, reveal } = useRevealingScroll(scrollRef);
  const [topHeight, setTopHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const covered = useMemo(
    () => ({ top: topHeight, bottom: panelHeight }),
    [topHeight, panelHeight],
  );

  return (
    <View style={styles.page}>
      <View style={StyleSheet.absoluteFill}>{renderMap(covered)}</View>
      <KeyboardSafeView>
        <View
          style={[styles.top, { paddingTop: insets.top + spacing.md }]}
          onLayout={({ nativeEvent }) => setTopHeight(Math.round(nativeEvent.layout.height))}
        >
          {goBack && (
            <IconButton
              variant="floating"
              icon={ArrowLeft}
              label={t('common.back')}
              onPress={goBack}
            />
          )}
          <View style={styles.topContent}>{top}</View>
        </View>
        <View style={[styles.window, { flexBasis: minMapHeight }, isTyping && styles.shutWindow]}>
          {!isTyping && mapButtons}
        </View>
        <View
          style={[styles.dock, floating && styles.floatingDock]}
          onLayout={({ nativeEvent }) => setPanelHeight(Math.round(nativeEvent.layout.height))}
        >
          <View style={[styles.panel, floating && styles.floatingPanel]}>
            <ScrollView
              {...scrollProps}
              ref={scrollRef}
              scrollEventThrottle={100}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
            >
              <View
                ref={contentRef}
                collapsable={false}
                style={[
                  styles.content,
                  { paddingBottom: footer ? spacing.md : spacing.lg + bottomInset },
                ]}
              >
                <RevealContext value={reveal}>{children}</RevealContext>
              </View>
            </ScrollView>
            {footer ? <Footer>{footer}</Footer> : null}
          </View>
        </View>
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.surfaceMuted },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  topContent: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  window: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    // Keeps the buttons clear of the map's credit line.
    paddingBottom: spacing.md + spacing.lg,
    pointerEvents: 'box-none',
  },
  shutWindow: { flexBasis: 0, paddingBottom: spacing.sm },
  dock: { flexShrink: 1 },
  floatingDock: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    // A shadow does not show on a dark map.
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    ...shadows.panel,
  },
  floatingPanel: {
    borderRadius: radii.xl,
    borderWidth: 1,
    ...shadows.floating,
  },
  content: { gap: spacing.md, padding: spacing.lg },
}));
