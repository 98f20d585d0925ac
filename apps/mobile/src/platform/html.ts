/** Markup that is safe to print, because only `html` makes it. */
export interface Html {
  readonly markup: string;
}

type Part = Html | string | number | false | null | undefined | readonly Part[];

function render(part: Part): string {
  if (part === false || part === null || part === undefined) return '';
  if (typeof part === 'object') return 'markup' in part ? part.markup : part.map(render).join('');
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value, except what another `html` template made. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: strings.map((text, index) => text + render(parts[index])).join('') };
}

export interface Printout {
  /** Also the name offered for a PDF. */
  title: string;
  language: string;
  body: Html;
}

/** A whole page, with the plain styles that every printout shares. */
export function printablePage({ title, language, body }: Printout): string {
  return html`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${title}</title>
<style>
  @page { margin: 16mm; }
  body { margin: 0; color: #17191c; font: 11pt/1.4 Inter, system-ui, sans-serif; }
  h1 { margin: 0 0 4pt; font-size: 20pt; }
  h2 { margin: 16pt 0 4pt; font-size: 13pt; }
  table { width: 100%; margin-top: 10pt; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 8pt 5pt 0; border-bottom: 0.5pt solid #a4a9b0; text-align: left; vertical-align: top; }
  th, .muted { color: #585d64; font-size: 9.5pt; }
  .mono, .plate { font-family: Menlo, Consolas, monospace; white-space: nowrap; }
  .plate { padding: 0 4pt; border: 1pt solid; border-radius: 3pt; font-weight: bold; }
</style>
${body}`.markup;
}
