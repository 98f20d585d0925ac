import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceTypes } from '../../data/service-types';
import { Header } from '../../navigation/Header';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Editor } from '../../widgets/Editor';
import { ServiceTypeForm } from './ServiceTypeForm';

export default function ServiceTypeScreen({ params }: ScreenProps<'ServiceType'>): ReactElement {
  const { t } = useTranslation('admin');
  const go = useGo();
  return (
    <Editor id={params.id} query={useServiceTypes()}>
      {(type) => (
        <>
          <Header title={type?.name ?? t('serviceTypes.new')} />
          <ServiceTypeForm type={type} onSaved={go.back} />
        </>
      )}
    </Editor>
  );
}
