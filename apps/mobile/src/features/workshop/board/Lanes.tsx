import type { Job } from '@kickstand/contract';
import type { Lane } from '@kickstand/domain/board';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListScreen } from '../../../ui/ListScreen';
import { type Query, QueryState } from '../../../ui/QueryState';
import { ScreenFrame, useColumn, useRefreshControl } from '../../../ui/ScreenFrame';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { radius, space, useColours } from '../../../ui/theme/index';
import { VirtualList } from '../../../ui/VirtualList';

interface FilledLane {
  lane: Lane;
  jobs: Job[];
}

interface LanesProps {
  query: Query;
  lanes: FilledLane[];
  renderJob: (job: Job) => ReactElement;
  toolbar: ReactNode;
  empty: ReactElement;
}

function LaneHeading({ lane, jobs }: FilledLane): ReactElement {
  const { t } = useTranslation('staff');
  return (
    <Inline style={styles.heading}>
      <Text heading={2} weight="bold">
        {t(`lane.${lane}`)}
      </Text>
      <Text figures ink="muted">
        {jobs.length}
      </Text>
    </Inline>
  );
}

/** One list, in which a lane with no job takes no room. */
export function LaneList({
  lanes,
  renderJob,
  toolbar,
  ...list
}: LanesProps & { footer: ReactNode }): ReactElement {
  const items = lanes.flatMap((filled): (FilledLane | Job)[] =>
    filled.jobs.length > 0 ? [filled, ...filled.jobs] : [],
  );
  return (
    <ListScreen
      {...list}
      look="cards"
      header={toolbar}
      items={items}
      keyOf={(item) => ('lane' in item ? item.lane : item.id)}
      renderItem={(item) => ('lane' in item ? <LaneHeading {...item} /> : renderJob(item))}
    />
  );
}

/** Each lane scrolls by itself, beneath a toolbar that stays. */
export function LaneColumns({ query, lanes, renderJob, toolbar, empty }: LanesProps): ReactElement {
  const { t } = useTranslation('staff');
  const { sunken } = useColours();
  const refreshControl = useRefreshControl(query);
  const columns = (
    <View style={styles.columns}>
      {lanes.map((filled) => (
        <View
          key={filled.lane}
          role="region"
          aria-label={t(`lane.${filled.lane}`)}
          style={[styles.column, { backgroundColor: sunken }]}
        >
          <View style={styles.columnHead}>
            <LaneHeading {...filled} />
          </View>
          <VirtualList
            items={filled.jobs}
            keyExtractor={(job) => job.id}
            renderItem={renderJob}
            refreshControl={refreshControl}
            contentContainerStyle={styles.cards}
          />
        </View>
      ))}
    </View>
  );
  return (
    <ScreenFrame query={query}>
      <View style={[useColumn('full'), styles.board]}>
        {toolbar}
        <QueryState query={query}>
          {() => (lanes.some(({ jobs }) => jobs.length > 0) ? columns : empty)}
        </QueryState>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs },
  board: { flex: 1, gap: space.lg },
  columns: { flex: 1, flexDirection: 'row', gap: space.xs },
  column: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  columnHead: { paddingHorizontal: space.md, paddingTop: space.sm },
  cards: { gap: space.sm, paddingHorizontal: space.xs, paddingVertical: space.sm },
});
