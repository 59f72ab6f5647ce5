import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const RowCountContext = createContext({ current: 0 });

/**
 * Wraps FlashList, which throws "index out of bounds" if a row reports its size just after the list
 * has become shorter (Shopify/flash-list#2291). Such a report is dropped here.
 */
export function LongList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const rowCount = useRef(0);
  useLayoutEffect(() => {
    rowCount.current = props.data?.length ?? 0;
  }, [props.data]);

  return (
    <RowCountContext value={rowCount}>
      <FlashList {...props} CellRendererComponent={Cell} />
    </RowCountContext>
  );
}

function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const rowCount = useContext(RowCountContext);

  function reportSize(event: LayoutChangeEvent): void {
    if (index < rowCount.current) onLayout?.(event);
  }

  return <View {...props} onLayout={reportSize} />;
}
