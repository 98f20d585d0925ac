import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/problems';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** The part of a TanStack query's result that the kit reads. */
export interface Query<Data = unknown> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch(): Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows data whenever there is any, so a refresh never flashes and a failed one hides nothing. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return <AwaitingData query={query} skeleton={skeleton} />;
}

export function AwaitingData({
  query,
  skeleton = <Skeleton />,
}: Omit<QueryStateProps<unknown>, 'children'>): ReactElement {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return <EmptyState icon={WifiOff} title={t('offline.title')} message={t('offline.unsaved')} />;
  }
  if (!query.error) return <>{skeleton}</>;
  return (
    <EmptyState icon={CircleAlert} title={t('notLoaded')} message={describeError(query.error)}>
      <Button label={t('tryAgain')} onPress={query.refetch} />
    </EmptyState>
  );
}
