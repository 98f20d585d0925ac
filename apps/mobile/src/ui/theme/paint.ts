/** Paints, by their English and Portuguese names. */
const PAINTS: readonly (readonly [names: RegExp, paint: string])[] = [
  [/\b(red|crimson|scarlet|vermelh[oa])\b/, '#C8202B'],
  [/\b(burgundy|maroon|wine|vinho|bord[oôa])/, '#7A1C2E'],
  [/\b(orange|copper|laranja|cobre)\b/, '#E8681C'],
  [/\b(yellow|amarel[oa])\b/, '#F0C020'],
  [/\b(gold|golden|dourad[oa])\b/, '#C59B3F'],
  [/\b(green|olive|lime|verde)\b/, '#2F8048'],
  [/\b(blue|navy|teal|azul)\b/, '#235DB8'],
  [/\b(purple|violet|rox[oa]|violeta)\b/, '#6B43A8'],
  [/\b(pink|rosa)\b/, '#E072A0'],
  [/\b(brown|bronze|marrom|castanh[oa])\b/, '#7B4F2E'],
  [/\b(beige|cream|sand|bege|creme|areia)\b/, '#DCCBA5'],
  [/\b(white|pearl|branc[oa])\b/, '#FAFAF7'],
  [/\b(silver|chrome|prata|pratead[oa])\b/, '#BEC3C9'],
  [/\b(gr[ae]y|graphite|cinza|grafite)\b/, '#70767E'],
  [/\b(black|pret[oa])\b/, '#1B1D20'],
];

/** The paint that a rider's own words for a colour name, if they name one. */
export function paintNamed(colour: string | null | undefined): string | undefined {
  const words = colour?.toLowerCase() ?? '';
  return PAINTS.find(([names]) => names.test(words))?.[1];
}
