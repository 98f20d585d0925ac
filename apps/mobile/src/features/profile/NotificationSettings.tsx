import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '../../data/account';
import { useUser } from '../../data/core/session';
import { useWrite } from '../../data/core/use-write';
import { usePushPermission } from '../../data/devices';
import { useOnline } from '../../platform/network';
import { Badge } from '../../ui/Badge';
import { RowGroup } from '../../ui/Card';
import { Toggle } from '../../ui/fields/Toggle';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

const TONES = {
  granted: 'success',
  denied: 'warning',
  undetermined: 'neutral',
  unsupported: 'neutral',
} as const;

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation('accounts');
  // Reminders and e-mail are about one's own bookings, which only riders have.
  const isRider = useUser().role === 'owner';
  return (
    <Section title={t('notifications.title')}>
      <RowGroup>
        <PushPermission />
        {isRider && (
          <Setting
            name="remindersEnabled"
            label={t('notifications.reminders')}
            hint={t('notifications.remindersHint')}
          />
        )}
        {isRider && (
          <Setting
            name="emailEnabled"
            label={t('notifications.email')}
            hint={t('notifications.emailHint')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function PushPermission(): ReactElement {
  const { t } = useTranslation('accounts');
  const { state, remedy } = usePushPermission();
  return (
    <Row
      title={t('notifications.push')}
      subtitle={remedy && t(`notifications.${remedy.kind}`)}
      onPress={remedy?.run}
      trailing={state && <Badge tone={TONES[state]} label={t(`notifications.state.${state}`)} />}
    />
  );
}

interface SettingProps {
  name: 'remindersEnabled' | 'emailEnabled';
  label: string;
  hint: string;
}

/** Moves at once, and moves back if the change is not saved. */
function Setting({ name, ...words }: SettingProps): ReactElement {
  const saved = useUser()[name];
  const [wanted, setWanted] = useState<boolean>();
  const { run } = useWrite(async (value: boolean) => {
    setWanted(value);
    await updateProfile({ [name]: value }).finally(() => setWanted(undefined));
  });
  return <Toggle inset {...words} value={wanted ?? saved} disabled={!useOnline()} onChange={run} />;
}
