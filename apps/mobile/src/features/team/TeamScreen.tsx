import type { Member } from '@kickstand/contract';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/core/session';
import { useTeam } from '../../data/team';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { SplitView } from '../../ui/SplitView';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useIsWide } from '../../ui/theme';
import { AssignmentForm } from './AssignmentForm';
import { LookUp } from './LookUp';

export default function TeamScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const query = useTeam();
  const ownId = useUser().id;
  const wide = useIsWide();
  const [chosen, setChosen] = useState<Member>();
  const close = (): void => setChosen(undefined);
  const form = chosen && (
    <AssignmentForm
      key={`${chosen.id} ${chosen.role} ${chosen.unitId}`}
      member={chosen}
      onSaved={({ id }) => setChosen((open) => (open?.id === id ? undefined : open))}
    />
  );

  const renderMember = (member: Member): ReactElement => (
    <Row
      title={member.id === ownId ? t('team.you', { name: member.name }) : member.name}
      subtitle={member.email}
      selected={member.id === chosen?.id}
      onPress={() => setChosen(member)}
    >
      <Inline style={{ paddingTop: space.xs }}>
        <Badge
          tone={member.unitName ? 'neutral' : 'info'}
          label={member.unitName ?? t(`common:role.${member.role}`)}
        />
      </Inline>
    </Row>
  );
  const list = (
    <ListScreen
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      renderItem={renderMember}
      empty={<EmptyState icon={Users} title={t('team.empty')} />}
      header={
        <>
          <LookUp onResult={setChosen} />
          <Text heading={2} weight="bold">
            {t('team.list')}
          </Text>
        </>
      }
    />
  );
  const detail = chosen ? (
    <Screen>
      <Text preset="title" heading={2}>
        {chosen.name}
      </Text>
      {form}
    </Screen>
  ) : (
    <EmptyState icon={Users} title={t('team.pickTitle')} message={t('team.pickMessage')} />
  );
  return (
    <>
      <SplitView list={list} detail={detail} />
      {chosen && !wide && (
        <Sheet title={chosen.name} onClose={close}>
          {form}
        </Sheet>
      )}
    </>
  );
}
