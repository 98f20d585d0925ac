import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Plugin, type Rolldown, transformWithOxc } from 'vite';

const SOURCE = 'web/worker/service-worker.ts';
const PUBLIC = 'web/public';
/** What these modules load lazily, and these strings, are for staff and administrators alone. */
const WORKSHOP_AREA = /\/shell\/areas\/(staff|admin|users)\.ts$/;
const WORKSHOP_STRINGS = /\/i18n\/[\w-]+\/(staff|admin)\.ts$/;

/** The modules that a rider's app can come to load. */
function ridersModules(build: Rolldown.PluginContext, entry: string): Set<string> {
  const reached = new Set([entry]);
  for (const id of reached) {
    const { importedIds = [], dynamicallyImportedIds = [] } = build.getModuleInfo(id) ?? {};
    const lazy = WORKSHOP_AREA.test(id) ? [] : dynamicallyImportedIds;
    for (const next of [...importedIds, ...lazy]) {
      if (!WORKSHOP_STRINGS.test(next)) reached.add(next);
    }
  }
  return reached;
}

/** Writes `sw.js`: the worker, under the list of this release's files and whom each is for. */
export function serviceWorker(): Plugin {
  return {
    name: 'service-worker',
    enforce: 'post',
    async generateBundle(_, bundle) {
      const entry = [...this.getModuleIds()].find((id) => this.getModuleInfo(id)?.isEntry);
      const riders = ridersModules(this, String(entry));
      const isWorkshop = (file: Rolldown.OutputBundle[string]): boolean =>
        file.type === 'chunk' &&
        file.moduleIds.length > 0 &&
        !file.moduleIds.some((id) => riders.has(id) || id.startsWith('\0'));
      const assets = Object.values(bundle).filter(({ fileName }) => fileName.startsWith('assets/'));
      const pathOf = ({ fileName }: { fileName: string }): string => `/${fileName}`;

      const statics = readdirSync(PUBLIC);
      const everyone = [
        ...assets.filter((file) => !isWorkshop(file)).map(pathOf),
        ...statics.map((name) => `/${name}`),
      ];
      const workshop = assets.filter(isWorkshop).map(pathOf);
      const hash = createHash('sha256').update(assets.map(pathOf).join());
      hash.update(readFileSync('web/index.html'));
      for (const name of statics) hash.update(readFileSync(join(PUBLIC, name)));

      const release = { id: hash.digest('hex').slice(0, 16), everyone, workshop };
      const { code } = await transformWithOxc(readFileSync(SOURCE, 'utf8'), SOURCE);
      const source = `const RELEASE = ${JSON.stringify(release)};\n${code}`;
      this.emitFile({ type: 'asset', fileName: 'sw.js', source });
    },
  };
}
