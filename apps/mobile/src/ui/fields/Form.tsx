import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { Inline, Stack } from '../Stack';
import { Text } from '../Text';

interface FormState {
  submit(): void;
  busy: boolean;
  error: string | undefined;
  discardDraft: (() => void) | undefined;
}

/** Spaces a form's fields, and says so when they come from an earlier draft. */
export function Form({ form, children }: { form: FormState; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      {form.discardDraft && (
        <Inline justify="space-between">
          <Text preset="caption" ink="muted">
            {t('form.draftRestored')}
          </Text>
          <Button variant="plain" label={t('form.discardDraft')} onPress={form.discardDraft} />
        </Inline>
      )}
      {children}
    </Stack>
  );
}

/** Waits for a connection. A refusal that belongs to no field shows here, where the eye is. */
export function SubmitButton({
  form,
  ...button
}: { form: FormState } & Omit<ButtonProps, 'onPress' | 'busy'>): ReactElement {
  return (
    <Stack gap="sm">
      <Banner tone="danger" message={form.error} />
      <Button needsConnection variant="filled" {...button} busy={form.busy} onPress={form.submit} />
    </Stack>
  );
}
