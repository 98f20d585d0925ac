import type { Closure } from '@kickstand/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClosures, useRemoveClosure } from '../../data/closures';
import { useUser } from '../../data/core/session';
import { useWrite } from '../../data/core/use-write';
import { useUnit } from '../../data/units';
import { describeClosure } from '../../i18n/closure';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { useRefreshOnReturn } from '../../navigation/use-refresh-on-return';
import { toast } from '../../platform/toast';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { MisfitList } from '../../widgets/Misfits';
import { UnitLine } from './UnitLine';

export default function ClosuresScreen({ params }: ScreenProps<'Closures'>): ReactElement {
  const { t } = useTranslation('admin');
  const go = useGo();
  const query = useClosures(params.unitId);
  const { data: unit } = useUnit(params.unitId);
  useRefreshOnReturn(query);
  const add = (): void => go.to('NewClosure', params);
  return (
    <ListScreen
      look="cards"
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      renderItem={(closure) => <ClosureCard closure={closure} />}
      header={unit && <UnitLine unit={unit} />}
      empty={
        <EmptyState
          icon={CalendarOff}
          title={t('closures.emptyTitle')}
          message={t('closures.emptyMessage')}
        />
      }
      footer={<Button variant="filled" icon={Plus} label={t('closures.add')} onPress={add} />}
    />
  );
}

function ClosureCard({ closure }: { closure: Closure }): ReactElement {
  const { t } = useTranslation('admin');
  const when = describeClosure(useFormat(), closure);
  const removal = useWrite(useRemoveClosure(closure), {
    onSuccess: () => toast.success(t('closures.removed')),
  });
  const askToRemove = async (): Promise<void> => {
    const question = {
      title: t('closures.removeTitle'),
      message: t('closures.removeMessage', { when }),
      confirmLabel: t('closures.remove'),
      destructive: true,
    };
    if (await confirm(question)) await removal.run();
  };
  return (
    <Stack gap="sm">
      <Card>
        <Inline>
          <Stack grow gap="xs">
            <Text heading={2} weight="bold">
              {when}
            </Text>
            <Text ink="muted">{closure.reason}</Text>
          </Stack>
          <Button
            needsConnection
            variant="plain"
            label={t('closures.remove')}
            spokenLabel={`${t('closures.remove')}: ${when}`}
            busy={removal.busy}
            onPress={askToRemove}
          />
        </Inline>
      </Card>
      {closure.bookings.total > 0 && <Hits closure={closure} />}
    </Stack>
  );
}

function Hits({ closure: { bookings } }: { closure: Closure }): ReactElement {
  const { t } = useTranslation('admin');
  const go = useGo();
  const isStaff = useUser().role === 'staff';
  const open = (id: string): void => go.to('StaffBooking', { id });
  return (
    <Stack gap="sm" style={{ paddingBottom: space.md }}>
      <Banner
        tone="warning"
        title={t('closures.hits', { count: bookings.total })}
        message={t(isStaff ? 'closures.hitsForStaff' : 'closures.hitsForAdmin')}
      />
      <MisfitList misfits={bookings} onOpen={open} />
    </Stack>
  );
}
