import type { ReactElement } from 'react';
import { AwaitingData, type Query } from './QueryState';
import { Screen } from './Screen';

interface WithDataProps<Data> {
  query: Query<Data>;
  /** Draws the whole screen. */
  children: (data: Data) => ReactElement;
}

/** For a screen, such as a form, that cannot be laid out until its data has come. */
export function WithData<Data>({ query, children }: WithDataProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen query={query}>
      <AwaitingData query={query} />
    </Screen>
  );
}
