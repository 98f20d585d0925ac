import { IMPORT_FIELDS, type ImportField } from '@kickstand/domain/logbook-import';
import { plainWords } from '../words';
import { withoutCurrency } from './currencies';
import { unitNamedIn } from './odometer';

/** The headings of each field in English and Portuguese, the surest first. */
const HEADINGS: Record<ImportField, readonly string[]> = {
  date: [
    'date',
    'data',
    'service date',
    'date of service',
    'data do servico',
    'data da manutencao',
    'date time',
    'data hora',
    'when',
    'day',
    'dia',
    'quando',
  ],
  description: [
    'description',
    'descricao',
    'work',
    'work done',
    'type of service',
    'tipo de servico',
    'job',
    'task',
    'what',
    'title',
    'maintenance',
    'manutencao',
    'trabalho',
    'servico realizado',
    'o que foi feito',
    'service',
    'servico',
    'service type',
    'item',
  ],
  mileage: [
    'odometer',
    'odometro',
    'hodometro',
    'odometer reading',
    'odo',
    'mileage',
    'quilometragem',
    'kilometragem',
    'km atual',
    'total km',
    'km total',
    'total miles',
    'km',
    'kms',
    'kilometres',
    'kilometers',
    'quilometros',
    'miles',
    'milhas',
    'mi',
  ],
  cost: [
    'total cost',
    'valor total',
    'custo total',
    'total',
    'cost',
    'custo',
    'valor',
    'amount',
    'price',
    'preco',
    'paid',
    'valor pago',
    'valor gasto',
    'gasto',
  ],
  currency: ['currency', 'moeda'],
  notes: [
    'notes',
    'note',
    'notas',
    'nota',
    'observacoes',
    'observacao',
    'obs',
    'comments',
    'comment',
    'comentarios',
    'remarks',
    'anotacoes',
  ],
  service: ['service', 'servico', 'service type'],
};

const LONGEST_HEADING = 80;

const REMARK = /[([].*$/;
const TRAILING_UNIT = /( (in|em))?( (kms?|mi|miles|milhas))?$/;

/** `Total (km)` is no cost, and `Km (R$)` no reading. */
export function unitRulesOut(field: ImportField, heading: string): boolean {
  if (field === 'cost') return unitNamedIn(heading) !== undefined;
  return field === 'mileage' && withoutCurrency(heading) !== heading;
}

const spaced = (heading: string): string => heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');

/** `Odometer (km)`, `£ Cost` and `Valor em R$` name a field and its unit. */
function namesIn(heading: string): string[] {
  if (heading.length > LONGEST_HEADING) return [];
  const bare = plainWords(withoutCurrency(spaced(heading).replace(REMARK, '')));
  return [plainWords(spaced(heading)), bare, bare.replace(TRAILING_UNIT, '')];
}

function rankAmong(field: ImportField, names: readonly string[]): number {
  return names.map((name) => HEADINGS[field].indexOf(name)).find((place) => place >= 0) ?? -1;
}

/** How surely a heading names a field: 0 is the surest, and -1 not at all. */
export function rank(field: ImportField, heading: string): number {
  const place = rankAmong(field, namesIn(heading));
  return place >= 0 && unitRulesOut(field, spaced(heading)) ? -1 : place;
}

/** The same for a name among other words, as in `Odometer at service`. */
export function looseRank(field: ImportField, heading: string): number {
  if (heading.length > LONGEST_HEADING || unitRulesOut(field, spaced(heading))) return -1;
  const words = ` ${plainWords(heading)} `;
  return HEADINGS[field].findIndex((name) => words.includes(` ${name} `));
}

export function countKnownHeadings(cells: readonly string[]): number {
  const fields = cells
    .map(namesIn)
    .flatMap((names) => IMPORT_FIELDS.find((field) => rankAmong(field, names) >= 0) ?? []);
  return new Set(fields).size;
}
