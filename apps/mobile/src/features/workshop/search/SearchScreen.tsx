import { MAX_SEARCH_RESULTS } from '@kickstand/contract';
import { isSearchable, MIN_SEARCH_LENGTH } from '@kickstand/domain/search';
import SearchIcon from 'lucide-react-native/icons/search';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobSearch } from '../../../data/workshop';
import type { ScreenProps } from '../../../navigation/routes';
import { useChosen } from '../../../navigation/use-chosen';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchBox } from '../../../ui/fields/SearchBox';
import { ListScreen } from '../../../ui/ListScreen';
import { SplitView } from '../../../ui/SplitView';
import { BookingRow } from '../../../widgets/BookingRow';
import { JobPane } from '../job/JobPane';
import { useOwnUnitId } from '../use-own-unit-id';

export default function SearchScreen({ params }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const [typed, setTyped] = useState('');
  const query = useJobSearch(useOwnUnitId(), typed);
  const [chosenId, choose] = useChosen(params, 'StaffBooking');
  const hint = query.data?.more ? t('search.more', { count: MAX_SEARCH_RESULTS }) : undefined;
  const prompt = (
    <EmptyState
      icon={SearchIcon}
      title={t('search.promptTitle')}
      message={t('search.prompt', { min: MIN_SEARCH_LENGTH })}
    />
  );

  const list = (
    <ListScreen
      query={query}
      items={query.data?.items}
      keyOf={(job) => job.id}
      renderItem={(job) => (
        <BookingRow
          booking={job}
          customer={job.customerName}
          selected={job.id === chosenId}
          onPress={() => choose(job.id)}
        />
      )}
      header={
        <SearchBox
          autoFocus
          label={t('search.label')}
          hint={hint}
          value={typed}
          onChangeText={setTyped}
        />
      }
      skeleton={isSearchable(typed) ? undefined : prompt}
      empty={<EmptyState icon={SearchXIcon} title={t('common:form.noMatches')} />}
    />
  );
  return (
    <SplitView
      list={list}
      detail={
        chosenId ? (
          <JobPane key={chosenId} id={chosenId} />
        ) : (
          <EmptyState title={t('search.choose')} />
        )
      }
    />
  );
}
