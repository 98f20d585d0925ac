import { type QueryOf, REPORT_TABLES } from '@kickstand/contract';
import { addDays, isCalendarDate } from '@kickstand/domain';
import { MAX_REPORT_DAYS, reportFileName } from '@kickstand/domain/report';
import Activity from 'lucide-react-native/icons/activity';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/core/clock';
import { useWrite } from '../../data/core/use-write';
import { saveReport, useReport } from '../../data/reports';
import { useUnits } from '../../data/units';
import { deviceDate } from '../../i18n/calendar';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { useRefreshOnReturn } from '../../navigation/use-refresh-on-return';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { EmptyState } from '../../ui/EmptyState';
import { DatePicker } from '../../ui/fields/DateField';
import { Select } from '../../ui/fields/SelectField';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Inline, Stack } from '../../ui/Stack';
import { Tiles } from '../../ui/Tiles';
import { useIsWide } from '../../ui/theme';
import { RatingRow } from './RatingRow';
import { Headlines, ReportCharts } from './ReportCharts';
import { UnitComparison } from './UnitComparison';

const RECENT_DAYS = [30, 90, 365];
const ALL_UNITS = 'all';

function dateOr(fallback: string, fromUrl = ''): string {
  return isCalendarDate(fromUrl) ? fromUrl : fallback;
}

export default function ReportsScreen({ params }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation('admin');
  const go = useGo();
  const { data: units = [] } = useUnits();
  const now = useNow();
  const unitId = params?.unitId;
  const today = units.find(({ id }) => id === unitId)?.today ?? deviceDate(now);
  const since = (days: number): string => addDays(today, 1 - days);
  const [wanted, to] = [dateOr(since(30), params?.from), dateOr(today, params?.to)];
  // A period that the server would refuse becomes the nearest one that it accepts.
  const earliest = addDays(to, 1 - MAX_REPORT_DAYS);
  const tooLong = wanted < earliest;
  const reversed = wanted > to;
  const from = tooLong ? earliest : reversed ? to : wanted;
  const query = useReport({ unitId, from, to });
  useRefreshOnReturn(query);
  // A new key starts the screen at its top, where the chosen unit's figures are.
  const [screenKey, startAtTop] = useReducer((key: number) => key + 1, 0);
  const openUnit = (id: string): void => {
    go.setParams({ unitId: id });
    startAtTop();
  };
  const unitOptions = [
    { value: ALL_UNITS, label: t('reports.allUnits') },
    ...units.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const recent = RECENT_DAYS.map((days) => ({
    value: since(days),
    label: t('reports.lastDays', { days }),
  }));
  return (
    <Screen key={screenKey} query={query} width="wide">
      {!useIsWide() && <OtherTabs />}
      <Inline wrap gap="md" align="flex-end">
        <Stack style={{ flexGrow: 2, flexBasis: 240 }}>
          <Select
            label={t('units.one')}
            options={unitOptions}
            value={unitId ?? ALL_UNITS}
            onChange={(id) => go.setParams({ unitId: id === ALL_UNITS ? undefined : id })}
          />
        </Stack>
        <Stack style={{ flexGrow: 1, flexBasis: 150 }}>
          <DatePicker
            label={t('firstDay')}
            today={today}
            max={to}
            value={from}
            onChange={(date) => go.setParams({ from: date })}
          />
        </Stack>
        <Stack style={{ flexGrow: 1, flexBasis: 150 }}>
          <DatePicker
            label={t('lastDay')}
            today={today}
            min={from}
            value={to}
            onChange={(date) => go.setParams({ to: date })}
          />
        </Stack>
        <Chips
          label={t('reports.period')}
          options={recent}
          value={to === today ? from : ''}
          onChange={(date) => go.setParams({ from: date, to: undefined })}
        />
      </Inline>
      {tooLong && <Banner message={t('reports.shortened', { max: MAX_REPORT_DAYS })} />}
      <QueryState query={query}>
        {(report) => (
          <>
            {report.total.bookings + report.total.ratings > 0 ? (
              <>
                <Headlines report={report} />
                <ReportCharts report={report} />
              </>
            ) : (
              <EmptyState
                icon={ChartColumn}
                title={t('reports.empty')}
                message={t('reports.emptyHint')}
              />
            )}
            {report.units.length > 1 && <UnitComparison units={report.units} onChoose={openUnit} />}
            <Section title={t('reports.export')}>
              <Inline wrap>
                {REPORT_TABLES.map((table) => (
                  <Export
                    key={table}
                    unitName={unitId && report.units[0]?.name}
                    {...{ table, unitId, from, to }}
                  />
                ))}
              </Inline>
            </Section>
            {report.latestComments.length > 0 && (
              <Section title={t('reports.comments')}>
                <RowGroup>
                  {report.latestComments.map((rating) => (
                    <RatingRow key={rating.id} rating={rating} namesUnit={!unitId} />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

type ExportProps = QueryOf<'getReport'> & {
  table: (typeof REPORT_TABLES)[number];
  unitName: string | undefined;
};

function Export({ unitName, ...query }: ExportProps): ReactElement {
  const { t } = useTranslation('admin');
  const { table } = query;
  const { run, busy } = useWrite(() => saveReport(query, reportFileName(table, query, unitName)));
  return (
    <Button
      needsConnection
      icon={Download}
      label={t(`reports.table.${table}`)}
      busy={busy}
      onPress={run}
    />
  );
}

/** The bottom bar has no room for these. */
function OtherTabs(): ReactElement {
  const { t } = useTranslation('admin');
  const go = useGo();
  return (
    <Tiles
      tiles={[
        { label: t('ratings.title'), icon: Star, onPress: () => go.tab('Ratings') },
        { label: t('audit.title'), icon: ScrollText, onPress: () => go.tab('AuditLog') },
        { label: t('system.title'), icon: Activity, onPress: () => go.tab('System') },
      ]}
    />
  );
}
