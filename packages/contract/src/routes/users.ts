import { emailField, idField, ROLES } from '@kickstand/domain';
import * as v from 'valibot';
import { defineRoutes } from '../route';
import { page, paging } from '../shapes';
import { userSchema } from '../user';

/** What an administrator sees of someone's account. */
export const memberSchema = v.object({
  ...v.pick(userSchema, ['id', 'name', 'email', 'role', 'unitId', 'createdAt']).entries,
  unitName: v.nullable(v.string()),
});
export type Member = v.InferOutput<typeof memberSchema>;

/** What is left out stays as it is. Only staff have a unit. */
export const assignmentSchema = v.object({
  role: v.optional(v.picklist(ROLES)),
  unitId: v.nullish(idField),
});

export const userRoutes = defineRoutes({
  listUsers: {
    method: 'GET',
    path: '/users',
    summary: 'The user with exactly that e-mail or, without one, staff and administrators by name',
    access: ['admin'],
    query: v.object({ email: v.optional(emailField), unitId: v.optional(idField), ...paging }),
    reply: page(memberSchema),
  },
  updateUser: {
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Set someone’s role and unit',
    access: ['admin'],
    body: assignmentSchema,
    reply: memberSchema,
  },
});
