import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ScrollView, type ScrollViewProps } from 'react-native';

/** This leaves room for the label and the input that stand above a field's error. */
const ROOM_ABOVE = 120;

type Reveal = (view: View) => void;

export const RevealContext = createContext<Reveal | null>(null);

/** When this appears, the screen or sheet around it scrolls to it, unless it is already in view. */
export function ScrollIntoView({ children }: { children: ReactNode }): ReactElement {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (view.current) reveal?.(view.current);
  }, [reveal]);

  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

interface RevealingScroll {
  /** This goes on the one view that holds all that scrolls. */
  contentRef: RefObject<View | null>;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
  /** This is the value for the `RevealContext` around the content. */
  reveal: Reveal;
}

/** Lets a scroll view answer the `ScrollIntoView`s inside it. */
export function useRevealingScroll(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
): RevealingScroll {
  const contentRef = useRef<View>(null);
  const visible = useRef({ top: 0, height: 0 });
  const isRevealing = useRef(false);

  const reveal = useCallback<Reveal>(
    (view) => {
      // When several errors appear together, the first one on the screen is shown.
      if (isRevealing.current) return;
      isRevealing.current = true;
      requestAnimationFrame(() => {
        isRevealing.current = false;
        if (!contentRef.current) return;
        view.measureLayout(contentRef.current, (_x, y, _width, height) => {
          const wantedTop = Math.max(0, y - Math.min(ROOM_ABOVE, visible.current.height / 2));
          const visibleBottom = visible.current.top + visible.current.height;
          const isInView = wantedTop >= visible.current.top && y + height <= visibleBottom;
          if (!isInView) scrollRef.current?.scrollTo({ y: wantedTop });
        });
      });
    },
    [scrollRef],
  );

  return {
    contentRef,
    reveal,
    scrollProps: {
      onLayout({ nativeEvent }) {
        visible.current.height = nativeEvent.layout.height;
      },
      onScroll({ nativeEvent }) {
        visible.current.top = nativeEvent.contentOffset.y;
      },
    },
  };
}
