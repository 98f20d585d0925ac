import { LOCALES, nameField, ROLES } from '@kickstand/domain';
import * as v from 'valibot';
import { defineRoutes } from '../route';
import { userSchema } from '../user';

export const accountRoutes = defineRoutes({
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: ROLES,
    reply: userSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change one’s name, language or notice switches',
    access: ROLES,
    body: v.partial(
      v.object({
        name: nameField,
        locale: v.picklist(LOCALES),
        remindersEnabled: v.boolean(),
        emailEnabled: v.boolean(),
      }),
    ),
    reply: userSchema,
  },
});
