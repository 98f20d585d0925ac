import type { ReactElement } from 'react';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import type { Load } from './area';
import { ErrorBoundary } from './ErrorBoundary';
import { useLoaded } from './use-loaded';

interface LazyProps {
  load: Load<never>;
  params?: object | undefined;
  waiting?: ReactElement;
}

function Loaded({ load, params, waiting }: LazyProps): ReactElement | undefined {
  // Each entry's `load` was checked against its own route's parameters where it was declared.
  const Component = useLoaded(load as Load<{ params: unknown }>)?.value.default;
  return Component ? <Component params={params} /> : waiting;
}

export function LazyScreen({ load, params }: LazyProps): ReactElement {
  const waiting = (
    <Screen>
      <Skeleton cards={2} />
    </Screen>
  );
  return (
    <ErrorBoundary>
      <Loaded {...{ load, params, waiting }} />
    </ErrorBoundary>
  );
}

export function LazyBackground({ load }: LazyProps): ReactElement {
  return (
    <ErrorBoundary silent>
      <Loaded load={load} />
    </ErrorBoundary>
  );
}
