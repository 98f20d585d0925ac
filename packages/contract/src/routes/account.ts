import {
  deleteConfirmationField,
  LOCALES,
  nameField,
  newPasswordField,
  passwordField,
  ROLES,
} from '@kickstand/domain';
import * as v from 'valibot';
import { defineRoutes } from '../route';
import { id, instant, page } from '../shapes';
import { userSchema } from '../user';

export const passwordChangeSchema = v.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});

export const accountDeletionSchema = v.object({ confirmation: deleteConfirmationField });

/** One sign-in on one device. The phone app has a `system` and no `browser`. */
export const sessionSchema = v.object({
  id,
  browser: v.nullable(v.string()),
  system: v.nullable(v.string()),
  createdAt: instant,
  lastUsedAt: instant,
  current: v.boolean(),
});
export type Session = v.InferOutput<typeof sessionSchema>;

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
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete one’s account and erase its personal data',
    access: ROLES,
    body: accountDeletionSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change one’s password, signing out every other device',
    access: ROLES,
    body: passwordChangeSchema,
  },
  exportMyData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Everything that is kept about the signed-in user',
    access: ROLES,
    download: 'application/json',
  },
  listSessions: {
    method: 'GET',
    path: '/me/sessions',
    summary: 'One’s sign-ins, the last used first',
    access: ROLES,
    reply: page(sessionSchema),
  },
  endOtherSessions: {
    method: 'DELETE',
    path: '/me/sessions',
    summary: 'End every sign-in but this one',
    access: ROLES,
  },
  endSession: {
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'End one sign-in',
    access: ROLES,
  },
});
