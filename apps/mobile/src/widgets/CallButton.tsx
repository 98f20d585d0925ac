import PhoneIcon from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../ui/Button';

export function CallButton({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation('rider');
  // A tablet has nothing to dial with, and the number is there to read.
  const call = (): void =>
    void Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => undefined);
  return (
    <Button icon={PhoneIcon} label={phone} spokenLabel={t('call', { phone })} onPress={call} />
  );
}
