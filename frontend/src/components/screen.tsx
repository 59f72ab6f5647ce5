import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { makeStyles } from '@/theme';
import { Footer } from './footer';
import { Hero } from './hero';
import { KeyboardSafeView } from './keyboard-safe-view';
import { RevealContext, useRevealingScroll } from './scroll-into-view';
import { TopBar, type HeaderProps } from './top-bar';

interface ScreenProps extends HeaderProps {
  children?: ReactNode;
  /** Replaces the top bar with a green header. Pass `true`, or what to show under its title. */
  hero?: ReactNode;
  /** This stays under the top bar while the rest scrolls, and suits tabs or a search box. */
  toolbar?: ReactNode;
  /** This stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn this off when the child is a list that scrolls by itself. */
  scroll?: boolean;
  /** Adds side margins and a gap between children. It is on by default if the screen scrolls. */
  padded?: boolean;
  /** Turns on pull to refresh. Return a promise to keep the spinner until it settles. */
  onRefresh?: () => unknown;
  scrollRef?: RefObject<ScrollView | null>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  hero,
  toolbar,
  footer,
  scroll = true,
  padded = scroll,
  onRefresh,
  scrollRef: givenScrollRef,
  contentStyle,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isInFront = useIsInFront();
  const refreshControl = usePullToRefresh(onRefresh);
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = givenScrollRef ?? ownScrollRef;
  const { contentRef, scrollProps, reveal } = useRevealingScroll(scrollRef);
  const clearOfHomeBar = { paddingBottom: footer ? 0 : bottomInset };

  const body = (
    <>
      {hero ? <Hero {...header}>{hero}</Hero> : null}
      {hero ? toolbar : null}
      <View style={[scroll ? styles.grow : styles.fill, padded && styles.padded, contentStyle]}>
        {children}
      </View>
    </>
  );

  return (
    <View style={styles.page}>
      {hero && isInFront ? <StatusBar style="light" /> : null}
      <KeyboardSafeView>
        {!hero && header.title !== undefined ? (
          <TopBar {...header} />
        ) : (
          <View style={[{ height: top }, hero ? styles.aboveHero : null]} />
        )}
        {hero ? null : toolbar}
        {scroll ? (
          <ScrollView
            {...scrollProps}
            ref={scrollRef}
            scrollEventThrottle={100}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.grow, clearOfHomeBar]}
          >
            <View ref={contentRef} collapsable={false} style={styles.grow}>
              <RevealContext value={reveal}>{body}</RevealContext>
            </View>
          </ScrollView>
        ) : (
          <View style={[styles.fill, clearOfHomeBar]}>{body}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  aboveHero: { backgroundColor: colors.hero },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { padding: spacing.lg, gap: spacing.lg },
}));
