import type { ImportReport } from '@kickstand/contract';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalOf } from '../../../data/core/failure';
import { useWrite } from '../../../data/core/use-write';
import {
  type ImportAnswers,
  type ImportFile,
  useImportPreview,
  useLogbookWrites,
} from '../../../data/logbook';
import { describeError } from '../../../i18n/problems';
import { useGo } from '../../../navigation/use-go';
import { toast } from '../../../platform/toast';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { QueryState } from '../../../ui/QueryState';
import { Screen } from '../../../ui/Screen';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { ColumnsLeftOut, Entries, Problems, Skipped } from './Findings';
import { Reading } from './Reading';

interface PreviewProps {
  motorcycleId: string;
  file: ImportFile;
  onChooseAnother: () => void;
}

function obstacleIn({
  questions,
  counts,
}: ImportReport): 'answerFirst' | 'fixFirst' | 'nothingNew' | undefined {
  if (questions.length > 0) return 'answerFirst';
  if (counts.problems > 0) return 'fixFirst';
  return counts.entries === 0 ? 'nothingNew' : undefined;
}

/** What importing this file would do, read again by the API after each answer. */
export function Preview({ motorcycleId, file, onChooseAnother }: PreviewProps): ReactElement {
  const { t } = useTranslation('logbook');
  const go = useGo();
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const query = useImportPreview(motorcycleId, file, answers);
  const { importFile } = useLogbookWrites(motorcycleId);
  const submit = useWrite(() => importFile(file, answers), {
    onSuccess({ counts }) {
      toast.success(t('import.done', { count: counts.entries }));
      go.backTo('Logbook', { motorcycleId });
    },
  });
  const obstacle = query.data && obstacleIn(query.data);
  const footer = query.data && (
    <Button
      needsConnection
      variant="filled"
      label={t('import.submit')}
      // Until the preview has caught up with the answers, it does not show what would go in.
      busy={submit.busy || query.isPlaceholderData}
      disabledReason={obstacle && t(`import.${obstacle}`)}
      onPress={submit.run}
    />
  );
  return (
    <Screen footer={footer}>
      <Inline justify="space-between">
        <Inline style={{ flexShrink: 1 }}>
          <Icon glyph={FileSpreadsheet} ink="muted" />
          <Text weight="medium" style={{ minWidth: 0 }}>
            {file.name}
          </Text>
        </Inline>
        <Button
          needsConnection
          variant="plain"
          label={t('import.chooseAnother')}
          onPress={onChooseAnother}
        />
      </Inline>
      {refusalOf(query.error) ? (
        <Banner tone="danger" title={t('import.refused')} message={describeError(query.error)} />
      ) : (
        <QueryState query={query}>
          {(report) => (
            <>
              <Reading
                report={report}
                answers={answers}
                onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
              />
              <Problems report={report} />
              {/* With a question open, the rows would show one guess at its answer. */}
              {report.questions.length === 0 && (
                <>
                  <ColumnsLeftOut report={report} />
                  <Entries report={report} motorcycleId={motorcycleId} />
                  <Skipped report={report} />
                </>
              )}
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
