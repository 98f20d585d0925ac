import type { Job } from '@kickstand/contract';
import { isActive } from '@kickstand/domain';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import ClockAlertIcon from 'lucide-react-native/icons/clock-alert';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import PackageIcon from 'lucide-react-native/icons/package';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joined } from '../../../i18n/joined';
import { useFormat } from '../../../i18n/use-format';
import { Badge } from '../../../ui/Badge';
import { Plate } from '../../../ui/Plate';
import { Inline } from '../../../ui/Stack';
import { StatusBadge } from '../../../ui/StatusBadge';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { makeStyles, radius, space } from '../../../ui/theme/index';
import type { OpenSheet } from '../job/JobSheet';
import { NextAction } from '../job/NextAction';

interface JobCardProps {
  job: Job;
  boardDate: string | undefined;
  isHitByClosure: boolean;
  selected: boolean;
  onOpen: (id: string) => void;
  /** Absent for someone who may only read. */
  onSheet: ((sheet: OpenSheet) => void) | undefined;
}

export function JobCard({
  job,
  boardDate,
  isHitByClosure,
  selected,
  onOpen,
  onSheet,
}: JobCardProps): ReactElement {
  const { t } = useTranslation(['staff', 'rider']);
  const styles = useStyles();
  const format = useFormat();
  const { expectedReady, status } = job;
  const when = (moment: { localDate: string; localTime: string }): string =>
    moment.localDate === boardDate ? format.time(moment.localTime) : format.dateTime(moment);
  return (
    <View style={[styles.card, selected && styles.selected]}>
      <Touchable
        onPress={() => onOpen(job.id)}
        style={styles.body}
        {...(selected && { 'aria-current': true })}
      >
        <Inline justify="space-between">
          <Text figures weight="bold">
            {when(job)}
          </Text>
          {job.plate ? <Plate plate={job.plate} /> : null}
        </Inline>
        <View>
          <Text weight="medium">{job.serviceName}</Text>
          <Text preset="caption" ink="muted">
            {joined(job.model, job.customerName)}
          </Text>
        </View>
        <Inline wrap gap="xs">
          <StatusBadge status={status} />
          {isHitByClosure && (
            <Badge tone="danger" icon={CalendarOffIcon} label={t('mark.closed')} />
          )}
          <JobMarks job={job} boardDate={boardDate} />
        </Inline>
        {expectedReady && isActive(status) && (
          <Text preset="caption" ink="muted">
            {t('rider:timeline.readyAt', { when: when(expectedReady) })}
          </Text>
        )}
      </Touchable>
      {onSheet && isActive(status) && (
        <View style={styles.action}>
          <NextAction job={job} variant="plain" onSheet={onSheet} />
        </View>
      )}
    </View>
  );
}

function JobMarks({
  job,
  boardDate = job.localDate,
}: Pick<JobCardProps, 'job' | 'boardDate'>): ReactElement {
  const { t } = useTranslation(['staff', 'rider']);
  return (
    <>
      {job.overdue && <Badge tone="danger" icon={TriangleAlertIcon} label={t('mark.overdue')} />}
      {job.late && !job.overdue && (
        <Badge tone="danger" icon={ClockAlertIcon} label={t('mark.late')} />
      )}
      {job.waitingForParts && (
        <Badge tone="warning" icon={PackageIcon} label={t('rider:timeline.waiting')} />
      )}
      {job.awaitingAnswer && (
        <Badge tone="accent" icon={HourglassIcon} label={t('rider:extra.waiting')} />
      )}
      {job.localDate < boardDate && <Badge label={t('mark.carriedOver')} />}
      {job.source === 'walk_in' && <Badge label={t('source.walk_in')} />}
    </>
  );
}

const useStyles = makeStyles((colours) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colours.surface,
    borderColor: colours.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  selected: { borderColor: colours.accent },
  body: { gap: space.sm, padding: space.md, outlineOffset: -2 },
  action: { borderTopWidth: 1, borderTopColor: colours.hairline },
}));
