import type { Session } from '@kickstand/contract';
import type { TFunction } from 'i18next';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndSignIns, useSignIns } from '../../data/account';
import { useWrite } from '../../data/core/use-write';
import { useFormat } from '../../i18n/use-format';
import { toast } from '../../platform/toast';
import { Badge } from '../../ui/Badge';
import { Button, type ButtonProps } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { QueryState } from '../../ui/QueryState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export default function SignInsScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const query = useSignIns();
  const others = query.data?.filter(({ current }) => !current) ?? [];
  return (
    <Screen query={query}>
      <Text ink="muted">{t('signIns.hint')}</Text>
      <QueryState query={query}>
        {(all) => (
          <RowGroup>
            {[...all.filter(({ current }) => current), ...others].map((session) => (
              <SignInRow key={session.id} session={session} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      {others.length > 0 && <EndButton variant="danger" label={t('signIns.endOthers')} />}
    </Screen>
  );
}

function deviceName({ browser, system }: Session, t: TFunction<'accounts'>): string {
  if (!system) return browser ?? t('signIns.unknown');
  return browser ? t('signIns.browserOn', { browser, system }) : t('signIns.appOn', { system });
}

function SignInRow({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const device = deviceName(session, t);
  const since = t('signIns.since', { time: format.instant(session.createdAt) });
  const lastUsed = t('signIns.lastUsed', { time: format.instant(session.lastUsedAt) });
  return (
    <Row
      icon={session.system === 'iOS' || session.system === 'Android' ? Smartphone : Monitor}
      title={device}
      subtitle={session.current ? since : `${since}\n${lastUsed}`}
      trailing={
        session.current ? (
          <Badge tone="success" label={t('signIns.current')} />
        ) : (
          <EndButton
            id={session.id}
            variant="plain"
            label={t('profile.signOut')}
            spokenLabel={t('signIns.endOne', { device })}
          />
        )
      }
    />
  );
}

function EndButton({
  id,
  ...button
}: { id?: string } & Omit<ButtonProps, 'onPress'>): ReactElement {
  const { t } = useTranslation('accounts');
  const { run, busy } = useWrite(useEndSignIns(), {
    onSuccess: () => toast.success(t('signIns.ended')),
  });
  return <Button needsConnection {...button} busy={busy} onPress={() => run(id)} />;
}
