import { routes, statusOf, toWire } from '@kickstand/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestApi } from '../testing/api';
import { sendWire } from '../testing/caller';
import { INTERNAL_NOTE, PERSONAL } from '../testing/personal-data';
import { takeSavepoint } from '../testing/savepoint';
import { buildScene } from '../testing/scene';
import { specimenOf } from '../testing/specimens';

const PUBLIC = [
  'getHealth',
  'getOpenApi',
  'getSite',
  'setup',
  'signUp',
  'resendCode',
  'verifyEmail',
  'signIn',
  'forgotPassword',
  'resetPassword',
  'refresh',
  'signOut',
  'getSharedRecord',
];
/** Anyone signed in may see the units and their free times. */
const OPEN_TO_STRANGERS = ['listUnits', 'getUnit', 'listSlots', 'getAvailability'];
/** An administrator oversees the chain, but not these. */
const PRIVATE_TO_ONE_PERSON = ['endSession', 'removeDevice'];
/** The code in the request is the right to the record, whoever brings it. */
const OPEN_TO_THE_BEARER = ['claimMotorcycle'];
/** Refused whoever asks, because the scene has an administrator. */
const ALWAYS_REFUSED = { setup: 409 };

let api;
let scene;
let strangers;
let savepoint;

beforeAll(async () => {
  api = await openTestApi();
  scene = await buildScene(api);
  const { make } = api;
  strangers = [await make.rider(), await make.staff(await make.unit()), await make.admin()];
  await api.services.settled();
  savepoint = await takeSavepoint(api.db);
});
afterAll(() => api.close());

/** Every attempt finds the scene as it was built. */
async function tryAs(caller, route, request) {
  const outcome = await sendWire(caller, toWire(route, request));
  await api.services.settled();
  return { ...outcome, ...(await savepoint.rewind()) };
}

function mentioned(text, telltales) {
  return telltales.filter((telltale) => text.includes(telltale));
}

function statusForStranger(name, role, request) {
  const route = routes[name];
  if (!route.access.includes(role)) return 403;
  const isAimedAtOthers = mentioned(JSON.stringify(request), scene.ids).length > 0;
  const isOversight = role === 'admin' && !PRIVATE_TO_ONE_PERSON.includes(name);
  const isAllowed = !isAimedAtOthers || isOversight || OPEN_TO_STRANGERS.includes(name);
  return isAllowed ? statusOf(route) : 404;
}

test.each(Object.keys(routes))(
  '%s serves whoever it is for, and no other owner, unit or role',
  async (name) => {
    const route = routes[name];
    const { caller, ...request } = specimenOf(name, scene);
    const success = ALWAYS_REFUSED[name] ?? statusOf(route);
    expect(route.access === 'public').toBe(PUBLIC.includes(name));

    const own = await tryAs(caller.api, route, request);
    expect(own.status, `Give it a request in testing/specimens.ts. ${own.text}`).toBe(success);

    if (caller.role === 'owner') expect(own.text).not.toContain(INTERNAL_NOTE);

    if (route.access === 'public') {
      for (const anyone of [api.nobody, ...strangers.map((stranger) => stranger.api)]) {
        expect((await tryAs(anyone, route, request)).status).toBe(success);
      }
      return;
    }
    expect(await tryAs(api.nobody, route, request)).toMatchObject({
      status: 401,
      changedTables: [],
    });

    const unitIsPublic = OPEN_TO_STRANGERS.includes(name);
    const telltales = [...Object.values(PERSONAL), INTERNAL_NOTE, ...scene.ids].filter(
      (telltale) => !(unitIsPublic && telltale === scene.unit.id),
    );
    for (const { api: stranger, role } of strangers) {
      const { status, text, changedTables, lostRows } = await tryAs(stranger, route, request);
      expect(status, `as ${role}: ${text}`).toBe(statusForStranger(name, role, request));
      if (status >= 400) expect(changedTables, `changed by ${role}`).toEqual([]);
      if (role === 'admin' || OPEN_TO_THE_BEARER.includes(name)) continue;
      expect(mentioned(text, telltales), `shown to ${role}`).toEqual([]);
      expect(mentioned(lostRows.join(), scene.ids), `altered by ${role}`).toEqual([]);
    }
  },
);
