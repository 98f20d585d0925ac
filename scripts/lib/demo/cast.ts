import { everyDay } from '../../../apps/api/src/testing/fixtures';

export const DEMO_SIGN_INS = {
  rider: 'rider@example.com',
  staff: 'staff@example.com',
  admin: 'admin@example.com',
};

/** Open every day, so that the board has something to show whenever the demo is started. */
export const MAIN_UNIT = {
  phone: '+351 210 000 000',
  hours: everyDay(['08:00', '18:00']),
  breaks: { sat: [['13:00', '14:00']] as [string, string][] },
  capacityPerSlot: 2,
  lifts: 4,
};
export const OTHER_UNIT = {
  name: 'Ribeira Workshop',
  addressText: 'Rua das Flores 88',
  city: 'Porto',
};

/** Every rider has had each of these, so many days ago. */
export const SERVICES = [
  {
    type: { name: 'Oil change', durationMinutes: 60, intervalKm: 4500, intervalMonths: 12 },
    daysAgo: 150,
    workDone: 'Oil and filter, chain adjusted',
    totalMinor: 8900,
  },
  {
    type: { name: 'Brake service', durationMinutes: 90, intervalMonths: 24 },
    daysAgo: 75,
    workDone: 'Front pads, fluid flushed',
    totalMinor: 14250,
  },
  {
    type: { name: 'Full service', durationMinutes: 180, intervalKm: 12000 },
    daysAgo: 12,
    workDone: 'Plugs, air filter, valve check',
    totalMinor: 31000,
  },
];

/** The first is the one to sign in as. */
export const RIDERS = [
  {
    name: 'Rita Moreira',
    bike: { model: 'Yamaha MT-07', plate: 'AB-12-CD', colour: 'Blue' },
    comment: 'Ready before the time they promised.',
  },
  {
    name: 'Tiago Lopes',
    bike: { model: 'Honda CB500X', plate: 'BF-48-QR', colour: 'Red' },
    comment: 'Good work, but parking is tight.',
  },
  {
    name: 'Inês Faria',
    bike: { model: 'Vespa GTS 300', plate: 'AZ-07-LM', colour: 'White' },
    comment: null,
  },
  {
    name: 'Omar Haddad',
    bike: { model: 'BMW R 1250 GS', plate: 'CD-93-TV', colour: 'Black' },
    comment: null,
  },
];
export const SECOND_BIKE = {
  model: 'Triumph Bonneville T100',
  plate: 'AX-64-TR',
  colour: 'Green',
  year: 2018,
  mileageKm: 23150,
};

export const GUESTS = [
  {
    name: 'Paulo Neves',
    phone: '910 000 001',
    model: 'Honda PCX 125',
    plate: 'BB-21-PN',
    mileageKm: 14200,
  },
  {
    name: 'Carla Dias',
    phone: '910 000 002',
    model: 'KTM 390 Duke',
    plate: 'AT-55-CD',
    mileageKm: 6900,
  },
  {
    name: 'Rui Matos',
    phone: '910 000 003',
    model: 'Suzuki SV650',
    plate: 'AN-30-RM',
    mileageKm: 41000,
  },
] as const;
