import { memo, type ReactElement, useDeferredValue } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

type RenderItem<Item> = (item: Item, index: number, isLast: boolean) => ReactElement;

interface VirtualListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  items: readonly Item[];
  renderItem: RenderItem<Item>;
}

interface CellProps<Item> {
  item: Item;
  index: number;
  isLast: boolean;
  render: RenderItem<Item>;
}

function UnmemoisedCell<Item>({ item, index, isLast, render }: CellProps<Item>): ReactElement {
  return render(item, index, isLast);
}

// On the web, FlatList draws every row in its window again whenever one enters or leaves it.
const Cell = memo(UnmemoisedCell) as typeof UnmemoisedCell;

/** A FlatList that never does more in one go than draw a few rows, so scrolling stays smooth. */
export function VirtualList<Item>({
  items,
  renderItem,
  ...rest
}: VirtualListProps<Item>): ReactElement {
  // A screen passes a new function whenever it is drawn. The rows follow it between frames.
  const render = useDeferredValue(renderItem);
  return (
    <FlatList
      tabIndex={0}
      windowSize={5}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      {...rest}
      data={items}
      renderItem={({ item, index }) => (
        <Cell {...{ item, index, render }} isLast={index === items.length - 1} />
      )}
    />
  );
}
