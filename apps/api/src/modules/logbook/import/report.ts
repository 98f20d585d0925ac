import type { ImportReport } from '@kickstand/contract';
import { Problem } from '../../../http/problem';
import { higherReading, type Ridden } from '../readings';
import { unusedColumns } from './columns';
import type { Skipped } from './duplicates';
import type { ReadEntry } from './entries';
import type { LogbookFile } from './file';

const LISTED = 100;
const QUOTED_LENGTH = 80;

export interface Outcome {
  readonly imported: boolean;
  readonly fresh: readonly ReadEntry[];
  readonly skipped: readonly Skipped[];
}

function quoted<Finding extends { value: string }>(finding: Finding): Finding {
  return { ...finding, value: finding.value.slice(0, QUOTED_LENGTH) };
}

export function toReport(file: LogbookFile, bike: Ridden, outcome: Outcome): ImportReport {
  const { table, conventions } = file;
  const skipped = [
    ...outcome.skipped,
    ...file.otherRows.map(({ line, cells }) => ({
      line,
      reason: 'notAnEntry' as const,
      text: cells.filter(Boolean).join(' · '),
    })),
  ];
  return {
    ...conventions,
    imported: outcome.imported,
    counts: {
      entries: outcome.fresh.length,
      skipped: skipped.length,
      problems: file.problems.length,
    },
    questions: file.questions.map(quoted),
    problems: file.problems.slice(0, LISTED).map(quoted),
    entries: outcome.fresh.slice(0, LISTED),
    skipped: skipped
      .sort((a, b) => a.line - b.line)
      .slice(0, LISTED)
      .map((row) => ({ ...row, text: row.text.slice(0, QUOTED_LENGTH) })),
    sectionsLeftOut: [...table.sectionsLeftOut],
    columnsLeftOut: unusedColumns(table, file.mapping),
    newMileageKm: higherReading(bike, outcome.fresh)?.mileageKm ?? null,
    columns: table.headings.map((heading, column) => ({
      heading: heading.slice(0, QUOTED_LENGTH),
      example:
        table.rows.find((row) => row.cells[column])?.cells[column]?.slice(0, QUOTED_LENGTH) ?? '',
    })),
    mapping: file.mapping,
  };
}

/** A question is filed under the option that answers it, and a row's problem under its line. */
export function refuseIncomplete({ questions, problems }: LogbookFile): void {
  const fields = [
    ...questions.map(({ kind, code, line }) => ({
      field: kind,
      code,
      values: { line },
    })),
    ...problems.slice(0, LISTED).map(({ line, field, code, values }) => ({
      field: `line.${line}${field ? `.${field}` : ''}`,
      code,
      values: { ...values, line },
    })),
  ];
  if (fields.length > 0) throw new Problem(400, 'import_incomplete', { fields });
}
