import { plainWords } from '../words';
import type { Background } from './conventions';

const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;

const PUNCTUATION = /[,;:+&/|()\n]|\.(?!\d)| [-–—] /g;
const PARTICLE = / (?:the|of|de|do|da|dos|das|o|a)(?= )/g;
const JOINER = / (?:e|with|com|plus|incl|including)(?= )/g;
const CHANGE = / (?:changed|replaced?|replacement|troca|trocad[oa]s?|troquei)(?= )/g;

/** Any other word before a service's name may make it other work: `Fork oil change`, `No oil change`. */
const HARMLESS = anyOf(`
  change new engine motor full complete first annual yearly regular routine scheduled diy front rear
  primeira km mile \\d\\w*`);
/** After the name, these make it work on another part, or work that is still to do. */
const OTHER_PART = anyOf(`
  forks? gearbox transmission shaft final shock suspension
  bengalas? garfo suspensao cambio transmissao carda`);
const NOT_DONE = anyOf(`
  not due overdue needed skipped postponed pending quoted? check checked top topped
  nao pendente adiad[oa] vencid[oa] orcamento`);

/** Words between spaces, with `and` for whatever parts two jobs and `change` for its synonyms. */
function normalised(text: string): string {
  return ` ${plainWords(text.replace(PUNCTUATION, ' and '))} `
    .replace(PARTICLE, '')
    .replace(JOINER, ' and')
    .replace(CHANGE, ' change');
}

function patternFor(name: string): RegExp {
  const words = normalised(name).trim();
  const thing = words.replace(/^change | change$/, '');
  const jobEnds = '(?= $| (?:and|at|by|\\d\\w*) )';
  const spellings =
    thing === words
      ? [words]
      : [
          words,
          `${thing}(?: and \\w+(?: \\w+)?)? change`,
          `change(?: engine| \\w+ and)? ${thing}${jobEnds}`,
        ];
  const doubt = `(?:${OTHER_PART}|${NOT_DONE})`;
  const takenBack = ` (?:(?!and )\\w+ ){0,3}${doubt} | (?:and ){1,3}${doubt}(?: oil| done| feit[oa])? (?:and |$)`;
  return new RegExp(
    `(?:^| and) (?:${HARMLESS} ){0,5}(?:${spellings.join('|')})(?= )(?!${takenBack})`,
  );
}

/**
 * Finds the service that a text says was done, preferring the longest name. In doubt it finds none:
 * a wrong match would hide a service that is overdue.
 */
export function serviceFinder(types: Background['serviceTypes']): (text: string) => string | null {
  const services = types
    .map(({ id, name }) => ({ id, name, pattern: patternFor(name) }))
    .sort((a, b) => b.name.length - a.name.length);
  return (text) => {
    if (!text) return null;
    const words = normalised(text);
    const found =
      services.find(({ name }) => name === text) ??
      services.find(({ pattern }) => pattern.test(words));
    return found?.id ?? null;
  };
}
