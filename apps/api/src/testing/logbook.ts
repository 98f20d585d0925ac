import type { BodyOf, LogbookLine, LogbookSummary } from '@kickstand/contract';
import type { MotorcycleRow } from '../db/schema/motorcycles';
import type { Fixtures, Person } from './fixtures';

export interface Garage {
  readonly rider: Person;
  readonly bike: MotorcycleRow;
  readonly params: { id: string };
  add(entry: Partial<BodyOf<'createLogbookEntry'>>): Promise<LogbookLine>;
  lines(): Promise<LogbookLine[]>;
  summary(): Promise<LogbookSummary>;
}

/** A new rider with one motorcycle, and short ways to its logbook. */
export async function garage(make: Fixtures, values: Partial<MotorcycleRow> = {}): Promise<Garage> {
  const rider = await make.rider();
  const bike = await make.motorcycle(rider, values);
  const params = { id: bike.id };
  return {
    rider,
    bike,
    params,
    async add(entry) {
      const body = { date: '2027-01-11', description: 'Chain adjusted', ...entry };
      const reply = await rider.api.createLogbookEntry({ params, body });
      if (reply.status !== 201) throw new Error(JSON.stringify(reply.body));
      return reply.body;
    },
    lines: async () => (await rider.api.listLogbook({ params })).body.items,
    summary: async () => (await rider.api.getLogbookSummary({ params })).body,
  };
}
