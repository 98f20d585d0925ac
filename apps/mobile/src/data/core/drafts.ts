import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { storage } from '../../platform/storage';
import { draftPrefixOf, NOBODY } from './account-data';
import { currentUser } from './session';

const drafts = new Map<string, unknown>();
const listeners = new Set<() => void>();

function currentPrefix(): string {
  return draftPrefixOf(currentUser()?.id ?? NOBODY);
}

/** Brings an account's drafts into memory, so that a form can open with its own at once. */
export async function loadDrafts(accountId: string): Promise<void> {
  const keys = await storage.keys(draftPrefixOf(accountId));
  const values = await Promise.all(keys.map((key) => storage.read(key)));
  drafts.clear();
  for (const [index, key] of keys.entries()) drafts.set(key, values[index]);
}

export interface Draft<Value> {
  read(): Value | undefined;
  /** Undefined discards the draft. */
  write(value: Value | undefined): void;
}

/** A draft of whoever is signed in now. It takes no more writes once they have left. */
export function openDraft<Value>(name: string): Draft<Value> {
  const prefix = currentPrefix();
  const key = prefix + name;
  return {
    read: () => drafts.get(key) as Value | undefined,
    write(value) {
      if (prefix !== currentPrefix()) return;
      drafts.set(key, value);
      if (value === undefined) storage.remove(key);
      else storage.write(key, value);
      for (const listener of listeners) listener();
    },
  };
}

/** Discards every draft that is named after one of these records, or that holds its id. */
export function discardDraftsAbout(ids: readonly string[]): void {
  for (const [key, value] of drafts) {
    const draft = JSON.stringify([key, value]);
    if (ids.some((id) => draft.includes(id)))
      openDraft(key.slice(currentPrefix().length)).write(undefined);
  }
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

type Update<Value> = (change: Partial<Value>) => void;

/** State that survives a restart and is shared by every screen that names it. */
export function useDraft<Value extends object>(
  name: string,
  initial: Value,
): [value: Value, update: Update<Value>, discard: () => void] {
  const [blank] = useState(initial);
  const draft = useMemo(() => openDraft<Value>(name), [name]);
  const value = useSyncExternalStore(subscribe, draft.read) ?? blank;
  const update = useCallback<Update<Value>>(
    (change) => draft.write({ ...(draft.read() ?? blank), ...change }),
    [draft, blank],
  );
  const discard = useCallback(() => draft.write(undefined), [draft]);
  return [value, update, discard];
}
