// A phone runs one instance of the app; a browser runs one per tab, all sharing a sign-in.

export { inTurn as exclusively } from './turns';

export function onChangeElsewhere(_storageKey: string, _listener: () => void): () => void {
  return () => undefined;
}
