import { assignmentSchema, type Member } from '@kickstand/contract';
import { ROLES, type Role } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/core/session';
import { useApiForm } from '../../data/core/use-api-form';
import { useWrite } from '../../data/core/use-write';
import { useAssign } from '../../data/team';
import { useUnits } from '../../data/units';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { SelectField } from '../../ui/fields/SelectField';
import { QueryState } from '../../ui/QueryState';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

/** Asks before a change that gives or takes away a lot. Moving staff between units does not. */
function useConfirmRole({ id, name, role: was }: Member): (role?: Role) => Promise<boolean> {
  const { t } = useTranslation('accounts');
  const isSelf = id === useUser().id;
  const ask = (title: string, message: string): Promise<boolean> =>
    confirm({ title, message, confirmLabel: t('team.confirm') });
  return async (role = was) => {
    if (role === was) return true;
    if (isSelf) return ask(t('team.stepDownTitle'), t('team.stepDownMessage'));
    if (role === 'admin') return ask(t('team.promoteTitle', { name }), t('team.roleHint.admin'));
    return role === 'staff' || ask(t('team.removeTitle', { name }), t('team.removeMessage'));
  };
}

interface AssignmentProps {
  member: Member;
  onSaved: (member: Member) => void;
}

export function AssignmentForm({ member, onSaved }: AssignmentProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const units = useUnits();
  const assign = useAssign(member.id);
  const confirmRole = useConfirmRole(member);
  const onSuccess = (saved: Member): void => {
    toast.success(t('common:saved'));
    onSaved(saved);
  };
  const form = useApiForm({
    schema: assignmentSchema,
    defaults: { role: member.role, unitId: member.unitId },
    draft: `assignment:${member.id}`,
    confirm: ({ role }) => confirmRole(role),
    save: assign,
    onSuccess,
  });
  const remove = useWrite(async () => {
    if (!(await confirmRole('owner'))) return;
    const saved = await assign({ role: 'owner' });
    form.reset({ role: member.role, unitId: member.unitId });
    onSuccess(saved);
  });
  const role = useWatch({ control: form.control, name: 'role' }) ?? member.role;

  return (
    <Form form={form}>
      <Text ink="muted">{member.email}</Text>
      <ChoiceField
        form={form}
        name="role"
        layout="segments"
        label={t('team.role')}
        hint={t(`team.roleHint.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common:role.${value}`) }))}
      />
      {role === 'staff' && (
        <QueryState query={units} skeleton={<Skeleton cards={1} lines={1} />}>
          {(all) => (
            <SelectField
              form={form}
              name="unitId"
              label={t('team.unit')}
              hint={all.length === 0 ? t('team.noUnits') : undefined}
              options={all.map(({ id, name, city, active }) => ({
                value: id,
                label: name,
                detail: active ? city : t('team.inactiveUnit', { city }),
              }))}
            />
          )}
        </QueryState>
      )}
      <SubmitButton form={form} label={t('common:save')} />
      {member.role !== 'owner' && (
        <Button
          needsConnection
          variant="danger"
          label={t('team.remove')}
          busy={remove.busy}
          onPress={remove.run}
        />
      )}
    </Form>
  );
}
