import { IMPORT_MAX_BYTES, IMPORT_MAX_ROWS } from '@kickstand/domain/logbook-import';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../../data/core/use-write';
import type { ImportFile } from '../../../data/logbook';
import { describe } from '../../../i18n/problems';
import type { ScreenProps } from '../../../navigation/routes';
import { pickFile } from '../../../platform/files';
import { randomId } from '../../../platform/random-id';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { Preview } from './Preview';

// Phones label a CSV file with any of these.
const CSV_FILES = ['.csv', '.tsv', '.txt', 'text/*', 'application/csv', 'application/vnd.ms-excel'];
const MAX_SIZE = `${IMPORT_MAX_BYTES / 2 ** 20} MB`;

export default function ImportScreen({ params }: ScreenProps<'ImportLogbook'>): ReactElement {
  const { t } = useTranslation('logbook');
  const [file, setFile] = useState<ImportFile | 'tooLarge'>();
  const choose = useWrite(async () => {
    const picked = await pickFile(CSV_FILES);
    if (!picked) return;
    if (picked.size > IMPORT_MAX_BYTES) setFile('tooLarge');
    else setFile({ id: randomId(), name: picked.name, bytes: await picked.bytes() });
  });
  if (typeof file === 'object')
    return (
      <Preview
        key={file.id}
        motorcycleId={params.motorcycleId}
        file={file}
        onChooseAnother={choose.run}
      />
    );
  return (
    <Screen
      footer={
        <Button needsConnection variant="filled" label={t('import.choose')} onPress={choose.run} />
      }
    >
      {file === 'tooLarge' && (
        <Banner
          tone="danger"
          title={t('import.refused')}
          message={describe({ code: 'body_too_large', values: { limit: MAX_SIZE } })}
        />
      )}
      <EmptyState icon={FileSpreadsheet} title={t('import.intro')} message={t('import.introHint')}>
        <Text preset="caption" ink="muted" align="center">
          {t('import.limits', { size: MAX_SIZE, rows: IMPORT_MAX_ROWS })}
        </Text>
      </EmptyState>
    </Screen>
  );
}
