import { nameField } from '@kickstand/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { updateProfile } from '../../data/account';
import { useUser } from '../../data/core/session';
import { useApiForm } from '../../data/core/use-api-form';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { TextField } from '../../ui/fields/TextField';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const nameSchema = v.object({ name: nameField });

export function Identity(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { name, email, role } = useUser();
  const [editing, setEditing] = useState(false);
  return (
    <Card>
      <Inline align="flex-start">
        <Stack grow gap="xs">
          <Text preset="title">{name}</Text>
          <Text ink="muted">{email}</Text>
          {role !== 'owner' && <Badge label={t(`common:role.${role}`)} />}
        </Stack>
        <IconButton
          icon={Pencil}
          ink="muted"
          label={t('profile.editName')}
          onPress={() => setEditing(true)}
        />
      </Inline>
      {editing && <NameSheet name={name} onClose={() => setEditing(false)} />}
    </Card>
  );
}

function NameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const form = useApiForm({
    schema: nameSchema,
    defaults: { name },
    draft: 'name',
    save: updateProfile,
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t('profile.editName')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common:save')} />}
    >
      <Form form={form}>
        <TextField
          autoFocus
          form={form}
          name="name"
          label={t('field.name')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="go"
        />
      </Form>
    </Sheet>
  );
}
