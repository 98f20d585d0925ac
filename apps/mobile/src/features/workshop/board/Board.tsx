import type { Job } from '@kickstand/contract';
import type { BookingStatus } from '@kickstand/domain';
import { LANES, laneOf } from '@kickstand/domain/board';
import { closuresOn } from '@kickstand/domain/closure';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClosures } from '../../../data/closures';
import { useUser } from '../../../data/core/session';
import { useUnit } from '../../../data/units';
import { useAgenda } from '../../../data/workshop';
import { describeClosure } from '../../../i18n/closure';
import { useFormat } from '../../../i18n/use-format';
import { Header } from '../../../navigation/Header';
import type { BoardParams } from '../../../navigation/params/staff';
import { useChosen } from '../../../navigation/use-chosen';
import { useGo } from '../../../navigation/use-go';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { SplitView } from '../../../ui/SplitView';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useIsWide } from '../../../ui/theme/index';
import { StatusFilter } from '../../../widgets/StatusFilter';
import { JobPane } from '../job/JobPane';
import { JobSheet, type OpenSheet } from '../job/JobSheet';
import { DayBar } from './DayBar';
import { JobCard } from './JobCard';
import { LaneColumns, LaneList } from './Lanes';
import { PrintDayButton } from './PrintDayButton';

interface BoardProps {
  unitId: string;
  params: BoardParams | undefined;
}

/** A unit's day in lanes: side by side where there is room, and otherwise as one list. */
export function Board({ unitId, params }: BoardProps): ReactElement {
  const { t } = useTranslation('staff');
  const go = useGo();
  const wide = useIsWide();
  const isStaff = useUser().role === 'staff';
  const query = useAgenda(unitId, params?.date);
  const unit = useUnit(unitId).data;
  const format = useFormat();
  const closures = useClosures(unitId).data ?? [];
  const [status, setStatus] = useState<BookingStatus>();
  const [chosenId, choose] = useChosen(params, 'StaffBooking');
  // Held here, since a card moves to another lane the moment that its action succeeds.
  const [sheet, setSheet] = useState<OpenSheet>();

  const date = query.data?.date ?? params?.date ?? unit?.today;
  const jobs = query.data?.items.filter((job) => !status || job.status === status);
  const lanes = LANES.map((lane) => ({
    lane,
    jobs: jobs?.filter((job) => laneOf(job) === lane) ?? [],
  }));
  const hitIds = new Set(closures.flatMap((closure) => closure.bookings.items.map(({ id }) => id)));
  const renderJob = (job: Job): ReactElement => (
    <JobCard
      job={job}
      boardDate={date}
      isHitByClosure={hitIds.has(job.id)}
      selected={job.id === chosenId}
      onOpen={choose}
      onSheet={isStaff ? setSheet : undefined}
    />
  );

  const hasColumns = wide && !chosenId;
  const newBooking = isStaff && (
    <Button
      needsConnection
      variant={chosenId ? 'outlined' : 'filled'}
      icon={PlusIcon}
      label={t('counter.title')}
      onPress={() => go.to('NewBooking')}
    />
  );
  const zone = unit && format.zone(unit.timezone);
  const toolbar = (
    <Stack gap="sm">
      <Inline justify="space-between">
        <DayBar date={date} today={query.data?.today ?? unit?.today} />
        {hasColumns && newBooking}
      </Inline>
      <StatusFilter value={status} onChange={setStatus} />
      {zone ? (
        <Text preset="caption" ink="muted">
          {zone}
        </Text>
      ) : null}
      {closuresOn(closures, date ?? '').map((closure) => (
        <Banner
          key={closure.id}
          tone="warning"
          icon={CalendarOffIcon}
          message={t('agenda.closed', {
            when: describeClosure(format, closure),
            reason: closure.reason,
          })}
        />
      ))}
    </Stack>
  );
  const view = {
    query,
    lanes,
    renderJob,
    toolbar,
    empty: <EmptyState title={t(status ? 'agenda.noneMatch' : 'agenda.empty')} />,
  };

  return (
    <>
      <Header title={isStaff ? undefined : unit?.name}>
        {unit && query.data && <PrintDayButton unit={unit} agenda={query.data} />}
      </Header>
      {hasColumns ? (
        <LaneColumns {...view} />
      ) : (
        <SplitView
          list={<LaneList {...view} footer={newBooking} />}
          detail={chosenId && <JobPane key={chosenId} id={chosenId} closable />}
        />
      )}
      {sheet && <JobSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
