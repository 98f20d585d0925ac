import type { ImportReport } from '@kickstand/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogbookSummary } from '../../../data/logbook';
import { joined } from '../../../i18n/joined';
import { describe } from '../../../i18n/problems';
import { useFormat } from '../../../i18n/use-format';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { RowGroup } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { WorkRow } from '../../../widgets/WorkRow';
import { formatCost } from '../cost';

interface FindingsProps {
  report: ImportReport;
}

interface ListProps extends FindingsProps {
  kind: keyof ImportReport['counts'];
  hint?: string | undefined;
  children: ReactElement[];
}

/** The API lists the first of each kind and counts the rest. */
function FindingList({ report, kind, hint, children }: ListProps): ReactElement | null {
  const { t } = useTranslation('logbook');
  const count = report.counts[kind];
  const unlisted = count - children.length;
  if (count === 0) return null;
  return (
    <Section title={t(`import.${kind}`, { count })} hint={hint}>
      <RowGroup>
        {children}
        {unlisted > 0 && <Row ink="muted" title={t('andMore', { count: unlisted })} />}
      </RowGroup>
    </Section>
  );
}

export function Problems({ report }: FindingsProps): ReactElement {
  const { t } = useTranslation('logbook');
  return (
    <FindingList report={report} kind="problems" hint={t('import.problemsHint')}>
      {report.problems.map((problem) => {
        const { line, field, code, value } = problem;
        return (
          <Row
            key={`${line} ${field} ${code}`}
            icon={CircleAlert}
            ink="danger"
            title={joined(t('import.line', { line }), field && t(`field.${field}`))}
            subtitle={describe(problem)}
          >
            {value ? (
              <Text mono preset="label" weight="regular">
                {value}
              </Text>
            ) : null}
          </Row>
        );
      })}
    </FindingList>
  );
}

export function ColumnsLeftOut({ report }: FindingsProps): ReactElement {
  const { t } = useTranslation('logbook');
  const columns = report.columnsLeftOut
    .map((place) => report.columns[place]?.heading || t('import.column', { number: place + 1 }))
    .join(', ');
  return <Banner message={columns && t('import.columnsLeftOut', { columns })} />;
}

export function Entries({
  report,
  motorcycleId,
}: FindingsProps & { motorcycleId: string }): ReactElement {
  const { t } = useTranslation('logbook');
  const format = useFormat();
  const summary = useLogbookSummary(motorcycleId).data;
  const unit = summary?.motorcycle.distanceUnit ?? report.distanceUnit;
  const names = new Map(summary?.services.map((plan) => [plan.serviceTypeId, plan.serviceName]));
  const { newMileageKm } = report;
  const rise =
    newMileageKm === null
      ? undefined
      : t('import.newMileage', { distance: format.distance(newMileageKm, unit) });
  return (
    <>
      <Banner message={rise} />
      <FindingList report={report} kind="entries">
        {report.entries.map((entry) => {
          const service = names.get(entry.serviceTypeId ?? '');
          return (
            <WorkRow
              key={entry.line}
              work={entry}
              unit={unit}
              cost={formatCost(format, entry)}
              remark={entry.notes}
            >
              <Badge label={t('import.line', { line: entry.line })} />
              {service && (
                <Badge tone="info" icon={Wrench} label={t('import.countsAs', { service })} />
              )}
            </WorkRow>
          );
        })}
      </FindingList>
    </>
  );
}

export function Skipped({ report }: FindingsProps): ReactElement {
  const { t } = useTranslation('logbook');
  const sections = report.sectionsLeftOut.join(', ');
  return (
    <>
      <FindingList report={report} kind="skipped">
        {report.skipped.map(({ line, reason, text }) => (
          <Row
            key={line}
            title={joined(t('import.line', { line }), text)}
            subtitle={t(`import.reasons.${reason}`)}
          />
        ))}
      </FindingList>
      <Banner message={sections && t('import.sectionsLeftOut', { sections })} />
    </>
  );
}
