import { LOCALES } from '@kickstand/domain';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { downloadMyData } from '../../data/account';
import { useSite } from '../../data/auth';
import { signOut } from '../../data/core/sign-in';
import { useWrite } from '../../data/core/use-write';
import {
  chooseLanguage,
  LANGUAGE_NAMES,
  type LanguageChoice,
  useLanguageChoice,
} from '../../i18n/language';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Identity } from './Identity';
import { NotificationSettings } from './NotificationSettings';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const go = useGo();
  return (
    <Screen>
      <Identity />
      <NotificationSettings />
      <Language />
      <Section title={t('profile.security')}>
        <RowGroup>
          <Row
            icon={KeyRound}
            title={t('password.title')}
            onPress={() => go.to('ChangePassword')}
          />
          <Row
            icon={MonitorSmartphone}
            title={t('signIns.title')}
            onPress={() => go.to('SignIns')}
          />
        </RowGroup>
        <Button icon={LogOut} label={t('profile.signOut')} onPress={signOut} />
      </Section>
      <YourData />
      <RowGroup>
        <Row
          icon={Trash}
          ink="danger"
          title={t('deletion.title')}
          onPress={() => go.to('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}

function Language(): ReactElement {
  const { t } = useTranslation('accounts');
  const options = [
    { value: 'device' as const, label: t('profile.deviceLanguage') },
    ...LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  return (
    <Section title={t('profile.language')}>
      <Chips<LanguageChoice>
        layout="segments"
        label={t('profile.language')}
        options={options}
        value={useLanguageChoice()}
        onChange={chooseLanguage}
      />
    </Section>
  );
}

function YourData(): ReactElement {
  const { t } = useTranslation('accounts');
  const privacyUrl = useSite().data?.privacyUrl;
  const download = useWrite(downloadMyData);
  return (
    <Section title={t('profile.yourData')}>
      <RowGroup>
        <Row
          icon={Download}
          title={t('profile.download')}
          subtitle={t(download.busy ? 'profile.preparing' : 'profile.downloadHint')}
          onPress={download.run}
        />
        {privacyUrl ? (
          <Row
            icon={ShieldCheck}
            title={t('privacyNotice')}
            onPress={() => Linking.openURL(privacyUrl)}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
