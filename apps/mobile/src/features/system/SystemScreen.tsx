import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type SystemHealth, useSystemHealth } from '../../data/system';
import { useFormat } from '../../i18n/use-format';
import { useRefreshOnReturn } from '../../navigation/use-refresh-on-return';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Card, RowGroup } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { QueryState } from '../../ui/QueryState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { causeOf } from './causes';

const CHANNELS = ['mail', 'push'] as const;

const LOOKS = {
  ok: { tone: 'success', icon: CircleCheck },
  idle: { tone: 'neutral', icon: CircleDashed },
  delayed: { tone: 'warning', icon: Hourglass },
  failing: { tone: 'danger', icon: CircleAlert },
} as const;

export default function SystemScreen(): ReactElement {
  const query = useSystemHealth(useIsFocused());
  useRefreshOnReturn(query);
  return (
    <Screen query={query}>
      <QueryState query={query}>
        {(health) => CHANNELS.map((name) => <Channel key={name} name={name} {...health[name]} />)}
      </QueryState>
    </Screen>
  );
}

function Channel(props: SystemHealth['mail'] & { name: keyof SystemHealth }): ReactElement {
  const { name, gateway, state, problems, lastSentAt, oldestWaitingAt } = props;
  const { t } = useTranslation('admin');
  const format = useFormat();
  // A stand-in that works is still not sending anything.
  const badge =
    gateway === 'local' && state !== 'failing' && state !== 'delayed' ? (
      <Badge label={t('system.localOnly')} {...LOOKS.idle} />
    ) : (
      <Badge label={t(`system.state.${state}`)} {...LOOKS[state]} />
    );
  const facts = [
    { label: t('system.sent'), value: format.number(props.sentLastDay) },
    { label: t('system.failed'), value: format.number(props.failedLastDay) },
    { label: t('system.waiting'), value: format.number(props.waiting) },
    { label: t('system.lastSent'), value: lastSentAt && format.instant(lastSentAt) },
    { label: t('system.oldestWaiting'), value: oldestWaitingAt && format.instant(oldestWaitingAt) },
  ];
  return (
    <Section title={t(`system.${name}`)} action={badge}>
      {gateway === 'local' && <Banner message={t(`system.local.${name}`)} />}
      <Card>
        <Facts facts={facts} />
      </Card>
      {problems.length > 0 && (
        <RowGroup>
          {problems.map(({ reason, count, lastAt, retrying }) => (
            <Row
              key={`${reason} ${retrying}`}
              title={t(`system.cause.${causeOf(reason)}`)}
              subtitle={t('system.problem', { count, time: format.instant(lastAt) })}
            >
              <Inline wrap style={{ paddingTop: space.xs }}>
                <Badge
                  tone={retrying ? 'warning' : 'danger'}
                  label={t(retrying ? 'system.retrying' : 'system.givenUp')}
                />
                <Text mono preset="caption" ink="muted">
                  {reason}
                </Text>
              </Inline>
            </Row>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
