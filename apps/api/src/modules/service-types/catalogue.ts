import { MAX_SERVICE_TYPES } from '@kickstand/domain/unit';
import { eq } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { only } from '../../db/rows';
import { serviceTypes } from '../../db/schema/units';
import type { Handler } from '../../http/context';
import { found, Problem } from '../../http/problem';
import { recordAudit } from '../audit/record';
import { pageByName } from '../units/by-name';
import { lockAndFindTwin } from '../units/twin';

const allTypes = prepared((db) => db.select().from(serviceTypes).prepare('all_service_types'));

export const listServiceTypes: Handler<'listServiceTypes'> = async ({ db, actor }, { query }) =>
  pageByName(await allTypes(db).execute(), (type) => type.active || actor.role === 'admin', query);

export const createServiceType: Handler<'createServiceType'> = (ctx, { body }) =>
  ctx.transaction(async (tx) => {
    const twin = await lockAndFindTwin(tx, serviceTypes, body);
    if (twin) return twin;
    if ((await tx.$count(serviceTypes)) >= MAX_SERVICE_TYPES) {
      throw new Problem(409, 'too_many_service_types', { values: { max: MAX_SERVICE_TYPES } });
    }
    const after = only(await tx.insert(serviceTypes).values(body).returning());
    const subject = { serviceTypeId: after.id };
    await recordAudit(ctx, tx, { action: 'service_type_created', subject, after });
    return after;
  });

export const updateServiceType: Handler<'updateServiceType'> = (ctx, { params, body }) =>
  ctx.transaction(async (tx) => {
    const isThisOne = eq(serviceTypes.id, params.id);
    const [row] = await tx.select().from(serviceTypes).where(isThisOne).for('no key update');
    const before = found(row);
    const after = { ...before, ...body };
    const { id, ...values } = after;
    await tx.update(serviceTypes).set(values).where(isThisOne);
    const subject = { serviceTypeId: id };
    await recordAudit(ctx, tx, { action: 'service_type_changed', subject, before, after });
    return after;
  });
