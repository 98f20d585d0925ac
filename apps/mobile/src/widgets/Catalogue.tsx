import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SearchBox } from '../ui/fields/SearchBox';
import { searchable } from '../ui/fields/SelectField';
import { ListScreen } from '../ui/ListScreen';
import type { Query } from '../ui/QueryState';
import { SplitView } from '../ui/SplitView';

interface CatalogueProps<Item> {
  query: Query<Item[]>;
  /** What a search looks through. */
  wordsOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
  add?: { label: string; onPress: () => void };
  /** The chosen item, if there is one. */
  detail: ReactNode;
  noDetail: ReactElement;
}

const FITS_WITHOUT_SEARCH = 8;

/** A list of the chain's units or service types beside the chosen one. It gains a search if long. */
export function Catalogue<Item extends { id: string }>(props: CatalogueProps<Item>): ReactElement {
  const { query, wordsOf, renderItem, header, empty, add, detail, noDetail } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const count = query.data?.length ?? 0;
  const wanted = searchable(search.trim());
  const searchBox = count > FITS_WITHOUT_SEARCH && (
    <SearchBox label={t('form.search')} value={search} onChangeText={setSearch} />
  );
  const list = (
    <ListScreen
      query={query}
      items={query.data?.filter((item) => searchable(wordsOf(item)).includes(wanted))}
      keyOf={({ id }) => id}
      renderItem={renderItem}
      header={
        (header || searchBox) && (
          <>
            {header}
            {searchBox}
          </>
        )
      }
      empty={count > 0 ? <EmptyState icon={Search} title={t('form.noMatches')} /> : empty}
      footer={add && <Button icon={Plus} variant={detail ? 'outlined' : 'filled'} {...add} />}
    />
  );
  return <SplitView list={list} detail={detail || noDetail} />;
}
