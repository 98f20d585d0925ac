import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { MINUTE } from '../time';
import { instantAt, wallClock } from './zone';

test('remembered offsets agree with the zone, in the days around any change of its clocks', () => {
  const zones = ['Europe/Lisbon', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Apia'];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.integer({ min: 2000, max: 2020 }).map((year) => `${year}-07-01`),
      fc.integer({ min: -4 * 96, max: 4 * 96 }).map((quarters) => quarters * 15 * MINUTE),
      (zone, date, shift) => {
        const change = Temporal.PlainDate.from(date)
          .toZonedDateTime(zone)
          .getTimeZoneTransition('next');
        const moment = change.add({ milliseconds: shift });
        const local = moment.toPlainDateTime();
        const [localDate, localTime] = local.toString({ smallestUnit: 'minute' }).split('T');
        expect(wallClock(new Date(moment.epochMilliseconds), zone)).toEqual({
          localDate,
          localTime,
        });
        expect(+instantAt(localDate, localTime, zone)).toBe(
          local.toZonedDateTime(zone).epochMilliseconds,
        );
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});
