import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, type ReactElement } from 'react';
import { describe } from '../i18n/problems';
import { NEW } from '../navigation/use-chosen';
import { EmptyState } from '../ui/EmptyState';
import { AwaitingData, type Query } from '../ui/QueryState';
import { Screen } from '../ui/Screen';

interface EditorProps<Item> {
  id: string;
  query: Query<Item[]>;
  /** Draws the form. It gets no item when one is being added. */
  children: (item: Item | undefined) => ReactElement;
}

/**
 * Opens a form on a list's item. The form starts afresh when the item changes on the server, and
 * its draft brings back only what was typed, so a save does not undo someone else's.
 */
export function Editor<Item extends { id: string }>(props: EditorProps<Item>): ReactElement {
  const { id, query, children } = props;
  const item = query.data?.find((candidate) => candidate.id === id);
  if (item || id === NEW) {
    return <Fragment key={JSON.stringify(item ?? NEW)}>{children(item)}</Fragment>;
  }
  return (
    <Screen query={query}>
      {query.data && query.fetchStatus === 'idle' ? (
        <EmptyState icon={SearchX} title={describe('not_found')} />
      ) : (
        <AwaitingData query={query} />
      )}
    </Screen>
  );
}
