import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface StepProps {
  step: number;
  title: string;
  footer?: ReactNode;
  /** Nothing when a link leads here past the earlier steps. */
  children: ReactNode;
}

export function Step({ step, title, footer, children }: StepProps): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  return (
    <Screen footer={footer}>
      <Stack gap="xs">
        <Text preset="caption" ink="muted">
          {t('step', { step })}
        </Text>
        <Text preset="title" heading={2}>
          {title}
        </Text>
      </Stack>
      {children || <Button label={t('startAgain')} onPress={() => go.tab('Garage')} />}
    </Screen>
  );
}
