import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportField,
} from '@kickstand/domain/logbook-import';
import { plainWords } from '../words';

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
    'item',
    'maintenance',
    'manutencao',
    'trabalho',
    'servico realizado',
    'o que foi feito',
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

export const LONGEST_HEADING = 80;

// `Odometer (km)`, `Cost EUR` and `Valor em R$` name a field and then its unit.
const TRAILING_UNIT =
  /\s*[([].*$|[\s_](?:(?:in|em)[\s_])?(?:[Kk][Mm]s?|mi|[Mm]iles|milhas|[A-Z]{3}|\w{0,2}\p{Sc})$/u;

function rank(field: ImportField, heading: string): number {
  if (heading.length > LONGEST_HEADING) return -1;
  const spaced = heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  const exact = HEADINGS[field].indexOf(plainWords(spaced));
  return exact >= 0
    ? exact
    : HEADINGS[field].indexOf(plainWords(spaced.replace(TRAILING_UNIT, '')));
}

/** Of two columns that name a field equally well, neither is taken: the rider has to choose. */
function columnsFor(field: ImportField, headings: readonly string[]): number[] {
  const ranks = headings.map((heading) => rank(field, heading));
  const best = Math.min(...ranks.filter((value) => value >= 0));
  return ranks.flatMap((value, column) => (value === best ? [column] : []));
}

export interface ColumnMatch {
  readonly mapping: ColumnMapping;
  /** Fields that more than one column claims. */
  readonly contested: readonly ImportField[];
}

export function matchColumns(headings: readonly string[]): ColumnMatch {
  const claims = IMPORT_FIELDS.map((field) => [field, columnsFor(field, headings)] as const);
  const mapping = Object.fromEntries(
    claims.map(([field, columns]) => [field, columns.length === 1 ? columns[0] : null]),
  ) as ColumnMapping;
  return {
    mapping: { ...mapping, description: mapping.description ?? mapping.service },
    contested: claims.filter(([, columns]) => columns.length > 1).map(([field]) => field),
  };
}

export function countKnownHeadings(cells: readonly string[]): number {
  return IMPORT_FIELDS.filter((field) => columnsFor(field, cells).length > 0).length;
}
