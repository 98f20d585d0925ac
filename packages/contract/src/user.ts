import { LOCALES, ROLES } from '@kickstand/domain';
import * as v from 'valibot';
import { id, instant } from './shapes';

export const userSchema = v.object({
  id,
  name: v.string(),
  email: v.string(),
  role: v.picklist(ROLES),
  unitId: v.nullable(id),
  locale: v.picklist(LOCALES),
  remindersEnabled: v.boolean(),
  emailEnabled: v.boolean(),
  createdAt: instant,
});
export type User = v.InferOutput<typeof userSchema>;
