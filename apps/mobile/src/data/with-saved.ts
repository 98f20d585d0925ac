/** A cached list with a saved item in its place, or at the end if it is new. */
export function withSaved<Item extends { id: string }>(list: Item[] = [], saved: Item): Item[] {
  if (!list.some(({ id }) => id === saved.id)) return [...list, saved];
  return list.map((item) => (item.id === saved.id ? saved : item));
}
