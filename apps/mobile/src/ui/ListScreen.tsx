import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './Button';
import { AwaitingData, type Query } from './QueryState';
import { type FrameProps, ScreenFrame, useColumn, useRefreshControl } from './ScreenFrame';
import { makeStyles, radius, space, useColours } from './theme';
import { VirtualList } from './VirtualList';

/** What an infinite query adds. A list given one loads the next page as its end comes near. */
interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): Promise<unknown>;
}

interface ListScreenProps<Item> extends FrameProps {
  query: Query & Partial<Paging>;
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** `rows` joins the items into one card; `cards` spaces them apart. */
  look?: 'rows' | 'cards';
  /** Filters and the like, which scroll with the list. */
  header?: ReactNode;
  empty: ReactElement;
  skeleton?: ReactNode;
}

/** A screen that is one virtualised list, with its loading, failed and empty states. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { query, items = [], keyOf, renderItem, look = 'rows', header, empty, skeleton } = props;
  const styles = useStyles();
  const loadMore = (): void => {
    const ready = query.fetchStatus === 'idle' && !query.isFetchNextPageError;
    if (query.hasNextPage && ready) query.fetchNextPage?.();
  };
  const rowStyle = (index: number, isLast: boolean): object[] => [
    styles.row,
    ...(index === 0 ? [styles.first] : []),
    ...(isLast ? [styles.last] : []),
  ];
  return (
    <ScreenFrame query={query} footer={props.footer} width={props.width}>
      <VirtualList
        items={items}
        keyExtractor={keyOf}
        renderItem={(item, index, isLast) => (
          <View style={look === 'rows' ? rowStyle(index, isLast) : styles.card}>
            {renderItem(item, index)}
          </View>
        )}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          query.data === undefined ? <AwaitingData query={query} skeleton={skeleton} /> : empty
        }
        ListFooterComponent={<NextPage query={query} />}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(query)}
        style={styles.scroller}
        contentContainerStyle={[useColumn(props.width), styles.content]}
      />
    </ScreenFrame>
  );
}

function NextPage({ query }: { query: Partial<Paging> }): ReactElement | null {
  const { t } = useTranslation();
  const { accent } = useColours();
  const styles = useStyles();
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.next}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t('loading')} color={accent} />
      ) : (
        <Button
          needsConnection
          variant="plain"
          label={t('showMore')}
          onPress={() => query.fetchNextPage?.()}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  scroller: { outlineOffset: -2 },
  content: { flexGrow: 1 },
  header: { gap: space.md, paddingBottom: space.lg },
  card: { paddingBottom: space.md },
  row: {
    overflow: 'hidden',
    backgroundColor: colours.surface,
    borderColor: colours.hairline,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  next: { minHeight: 64, justifyContent: 'center' },
}));
