const TIME = /^(\d{1,2})[:.,h]?(\d\d)?\s*(?:([ap])\.?m?\.?)?$/i;

/** Reads `8`, `830`, `8:30`, `8h30` and `5 pm` as `HH:MM`. Anything else comes back as it was. */
export function parseTime(typed: string): string {
  const [, hours, minutes = '00', half] = TIME.exec(typed.trim()) ?? [];
  if (!hours || (half && Number(hours) > 12)) return typed;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
