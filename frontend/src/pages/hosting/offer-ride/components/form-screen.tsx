import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type ScrollView } from 'react-native';

import { Column, Screen } from '@/components';
import { useStyles } from '../offer-ride.style';

const ROOM_FOR_HEADING = 48;

const RevealContext = createContext<((field: View) => void) | null>(null);

/** Scrolls a long form to the `FieldAnchor` of the field that react-hook-form finds invalid. */
export function FormScreen({ children, ...screen }: ComponentProps<typeof Screen>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const fieldsRef = useRef<View>(null);

  function reveal(field: View): void {
    if (!fieldsRef.current) return;
    field.measureLayout(fieldsRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - ROOM_FOR_HEADING) }),
    );
  }

  return (
    <Screen {...screen} scrollRef={scrollRef}>
      <View ref={fieldsRef} collapsable={false} style={styles.fields}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </Screen>
  );
}

interface FieldAnchorProps {
  ref: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** Lets a field that has no text input be focused. */
export function FieldAnchor({ ref, children }: FieldAnchorProps): ReactElement {
  const reveal = useContext(RevealContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus(): void {
      if (viewRef.current) reveal?.(viewRef.current);
    },
  }));
  return (
    <View ref={viewRef} collapsable={false}>
      <Column gap="sm">{children}</Column>
    </View>
  );
}
