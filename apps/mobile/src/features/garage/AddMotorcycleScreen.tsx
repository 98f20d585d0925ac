import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { MotorcycleForm } from './MotorcycleForm';

export default function AddMotorcycleScreen(): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  return (
    <MotorcycleForm>
      <Button variant="plain" label={t('claim.entry')} onPress={() => go.replace('Claim')} />
    </MotorcycleForm>
  );
}
