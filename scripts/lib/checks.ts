import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { refuseUnknown } from './arguments';
import { cacheFolder, run, secondsSince } from './run';

interface Tally {
  passed: number;
  failed: number;
}

export interface Check {
  name: string;
  /** A test runner writes its JSON report to $REPORT. Any other command counts as one test. */
  command: string;
  /** Something that must be finished first. */
  after?(): Promise<void>;
}

/** Vitest and Jest write the first two fields, Playwright the third. */
interface Report {
  numPassedTests: number;
  numFailedTests: number;
  stats?: { expected: number; unexpected: number; flaky: number };
}

// Compilers and test runners make short-lived objects fast, so more room saves much collecting.
const NODE_OPTIONS = `--max-semi-space-size=128 ${process.env.NODE_OPTIONS ?? ''}`;

function tallyOf(ok: boolean, reportFile: string): Tally {
  if (!existsSync(reportFile)) return { passed: Number(ok), failed: Number(!ok) };
  const { stats, ...report }: Report = JSON.parse(readFileSync(reportFile, 'utf8'));
  const passed = stats ? stats.expected : report.numPassedTests;
  const failed = stats ? stats.unexpected + stats.flaky : report.numFailedTests;
  // A test file that cannot even load fails the run without failing any test.
  return { passed, failed: ok ? failed : Math.max(failed, 1) };
}

async function runCheck({ name, command, after }: Check): Promise<Tally> {
  const report = join(cacheFolder, `${name}.report.json`);
  rmSync(report, { force: true });
  const start = performance.now();
  const { ok, output } = await Promise.resolve(after?.())
    .then(() => run(command, { REPORT: report, NODE_OPTIONS }))
    .catch((error: unknown) => ({ ok: false, output: String(error) }));
  const tally = tallyOf(ok, report);
  if (tally.failed > 0) console.log(output);
  const figures =
    tally.failed > 0 ? `${tally.failed} of ${tally.passed + tally.failed}` : tally.passed;
  console.log(`${tally.failed > 0 ? 'FAIL' : 'ok  '} ${name} (${figures}, ${secondsSince(start)})`);
  return tally;
}

/** Runs the checks named on the command line, or all, `lanes` at a time, and prints the total. */
export async function runChecks(checks: Check[], lanes: number): Promise<void> {
  const names = checks.map((check) => check.name);
  const chosen = process.argv.length > 2 ? process.argv.slice(2) : names;
  refuseUnknown('check', chosen, names);

  mkdirSync(cacheFolder, { recursive: true });
  console.log(`Running ${chosen.join(', ')}…`);
  const queue = checks.filter((check) => chosen.includes(check.name)).values();
  const total: Tally = { passed: 0, failed: 0 };
  const lane = async (): Promise<void> => {
    for (const check of queue) {
      const { passed, failed } = await runCheck(check);
      total.passed += passed;
      total.failed += failed;
    }
  };
  await Promise.all(Array.from({ length: lanes }, lane));
  console.log(`${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed > 0 ? 1 : 0;
}

export const vitest = (options: string): string =>
  `vitest run ${options} --reporter=default --reporter=json --outputFile.json="$REPORT"`;
