import type { AuditEntry } from '@kickstand/contract';
import type { Role, WeeklyBreaks } from '@kickstand/domain';
import { useTranslation } from 'react-i18next';
import { useServiceTypes } from '../../data/service-types';
import { useUnits } from '../../data/units';
import { describeClosure } from '../../i18n/closure';
import type strings from '../../i18n/en/admin';
import { describeWeek } from '../../i18n/hours';
import { useFormat } from '../../i18n/use-format';

export interface ChangeLine {
  label: string;
  /** Left out for something new. */
  before?: string;
  text: string;
}

type FieldName = keyof typeof strings.field;

/** Words what an entry changed, field by field. */
export function useChangeLines(): (entry: AuditEntry) => ChangeLine[] {
  const { t } = useTranslation(['admin', 'common']);
  const format = useFormat();
  const named = [...(useUnits().data ?? []), ...(useServiceTypes().data ?? [])];
  const nameOf = (id: string): string => named.find((item) => item.id === id)?.name ?? '…';
  const week = (days: WeeklyBreaks): string => describeWeek(format, days);
  const wording: Partial<Record<FieldName, (value: never) => string>> = {
    hours: week,
    breaks: week,
    slotMinutes: format.duration,
    durationMinutes: format.duration,
    intervalKm: format.distance,
    intervalMonths: (count: number) => t('serviceTypes.months', { count }),
    serviceTypeIds: (ids: string[]) => ids.map(nameOf).join(', '),
    active: (active: boolean) => t(active ? 'audit.yes' : 'audit.no'),
    role: (role: Role) => t(`common:role.${role}`),
    unitId: nameOf,
  };
  const word = (field: FieldName, value: unknown): string => {
    if (value === null) return t(field === 'serviceTypeIds' ? 'common:all' : 'audit.none');
    return (wording[field] ?? String)(value as never) || t('audit.none');
  };

  return ({ action, changes }) => {
    if (action === 'closure_added' || action === 'closure_removed') {
      const [from = '', to = ''] = changes.map((change) => String(change.to ?? change.from));
      return [{ label: t('audit.period'), text: describeClosure(format, { from, to }) }];
    }
    const isNew = action.endsWith('_created');
    return changes.map((change) => {
      const field = change.field as FieldName;
      const before = isNew ? undefined : word(field, change.from);
      return { label: t(`field.${field}`), before, text: word(field, change.to) };
    });
  };
}
