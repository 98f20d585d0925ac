import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../data/units';
import { Header } from '../../navigation/Header';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Editor } from '../../widgets/Editor';
import { UnitForm } from './UnitForm';

export default function UnitScreen({ params }: ScreenProps<'Unit'>): ReactElement {
  const { t } = useTranslation('admin');
  const go = useGo();
  return (
    <Editor id={params.id} query={useUnits()}>
      {(unit) => (
        <>
          <Header title={unit?.name ?? t('units.new')} />
          <UnitForm unit={unit} onSaved={go.back} />
        </>
      )}
    </Editor>
  );
}
