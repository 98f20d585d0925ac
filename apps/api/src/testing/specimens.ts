import {
  type AnyRequest,
  paramNamesOf,
  type Route,
  type RouteName,
  routes,
} from '@kickstand/contract';
import { NEW_PASSWORD } from './accounts';
import { everyDay, type Person, TEST_PASSWORD } from './fixtures';
import type { Scene } from './scene';

/** A request that succeeds in the scene, for the rider, their unit's staff or an administrator. */
export interface Specimen extends AnyRequest {
  readonly caller: Person;
}

/** What a path parameter stands for, by the word before it. */
function recordsByPath(scene: Scene): Record<string, string> {
  return {
    sessions: scene.insiders.owner.sessionId,
    users: scene.bystander.id,
    units: scene.unit.id,
    ratings: scene.unit.id,
    'service-types': scene.service.id,
    intervals: scene.service.id,
    closures: scene.closure.id,
    motorcycles: scene.bike.id,
    entries: scene.entry.id,
    records: scene.link.token,
    bookings: scene.scheduled.id,
    devices: scene.device.id,
    'extra-work': scene.extraWork.id,
    guests: String(scene.guestBooking.guestId),
  };
}

/** What a route needs beyond its path parameters. A route that needs nothing is not listed. */
function particulars(scene: Scene): Partial<Record<RouteName, Partial<Specimen>>> {
  const { unit, service, idleBike, newcomer, insiders } = scene;
  const { email, refreshToken } = insiders.owner;
  const day = { date: '2027-03-09' };
  const period = { from: '2027-03-01', to: '2027-03-31', unitId: unit.id };
  const closure = { from: '2027-03-09T08:00', to: '2027-03-09T13:00', reason: 'Training' };
  const entry = { date: '2027-03-01', description: 'Chain kit', costMinor: 9000, currency: 'EUR' };
  const hours = { hours: everyDay(['09:00', '18:00']), breaks: { mon: [['12:00', '13:00']] } };
  const startsAt = '2027-03-10T10:00:00Z';
  return {
    setup: { body: { ...newcomer, token: 'a set-up token' } },
    signUp: { body: { ...newcomer, email: 'nadia@example.com' } },
    resendCode: { body: { email: newcomer.email } },
    verifyEmail: { body: newcomer },
    signIn: { body: { email, password: TEST_PASSWORD } },
    forgotPassword: { body: { email } },
    resetPassword: { body: { email, code: scene.resetCode, password: NEW_PASSWORD } },
    refresh: { body: { refreshToken } },
    signOut: { body: { refreshToken } },

    updateMe: { body: { name: 'Renamed' } },
    deleteMe: { caller: scene.bystander, body: { confirmation: 'DELETE' } },
    changePassword: { body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD } },
    registerDevice: { body: { platform: 'ios', pushToken: 'ExponentPushToken[another]' } },
    markNoticesRead: { body: { throughId: scene.notice.id } },
    updateUser: { body: { role: 'staff', unitId: unit.id } },

    createUnit: { body: { ...unit, ...hours, id: undefined, serviceTypeIds: [service.id] } },
    updateUnit: { body: hours },
    previewUnitChange: { body: hours },
    createServiceType: { body: { name: 'Valve check', durationMinutes: 120 } },
    updateServiceType: { body: { durationMinutes: 90 } },
    previewClosure: { body: closure },
    createClosure: { body: closure },
    listSlots: { query: day },
    getAgenda: { query: day },
    getReport: { query: period },
    exportReport: { query: period },

    createMotorcycle: {
      body: { model: 'Trail 250', plate: 'NEW1B23', colour: 'Blue', year: 2024, mileageKm: 900 },
    },
    updateMotorcycle: { body: { colour: 'Green' } },
    deleteMotorcycle: { params: { id: idleBike.id } },
    createLogbookEntry: { body: entry },
    replaceLogbookEntry: { body: entry },
    importLogbook: { body: 'Date,Odometer,Description,Cost\n2026-05-17,7000,New tyres,310\n' },
    updateOdometer: { body: { mileageKm: 9500 } },
    overrideInterval: { body: { intervalKm: 5000, intervalMonths: 12 } },

    createBooking: {
      body: {
        motorcycleId: idleBike.id,
        unitId: unit.id,
        serviceTypeId: service.id,
        mileageKm: 9500,
        startsAt,
      },
    },
    changeBookingStatus: { body: { toStatus: 'cancelled', reason: 'Sold it' } },
    correctBookingMileage: { body: { mileageKm: 9500 } },
    rescheduleBooking: { body: { startsAt } },
    searchJobs: { query: { q: 'zq77' } },
    findCustomers: { query: { q: 'quaresma' } },
    checkLifts: { query: { serviceTypeId: service.id } },
    bookAtCounter: {
      body: {
        customerId: insiders.owner.id,
        motorcycleId: idleBike.id,
        serviceTypeId: service.id,
        source: 'phone',
        startsAt,
      },
    },
    issueClaimCode: { params: { id: scene.guestBooking.id } },
    claimMotorcycle: { body: { code: scene.claimCode } },
    postUpdate: {
      body: { text: 'Nearly there', waitingForParts: true, expectedReady: '2027-03-10T16:00' },
    },
    proposeExtraWork: { body: { description: 'New chain', priceMinor: 12000 } },
    answerExtraWork: { body: { approved: true } },
    addNote: { body: { text: 'Scratch on the tank' } },
    createRating: { params: { id: scene.unrated.id }, body: { stars: 5 } },
    updateRating: { params: { id: scene.rated.id }, body: { stars: 2 } },
  };
}

export function specimenOf(name: RouteName, scene: Scene): Specimen {
  const route: Route = routes[name];
  const records = recordsByPath(scene);
  const steps = route.path.split('/');
  const params = paramNamesOf(route).map((param) => [
    param,
    records[String(steps[steps.indexOf(`:${param}`) - 1])],
  ]);
  const given = particulars(scene)[name];
  const role = route.access === 'public' ? 'owner' : (route.access[0] ?? 'owner');
  return {
    caller: scene.insiders[role],
    ...given,
    params: { ...Object.fromEntries(params), ...given?.params },
  };
}
