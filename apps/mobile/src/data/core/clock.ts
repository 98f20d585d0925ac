import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useEffect, useReducer } from 'react';
import { storage } from '../../platform/storage';

const KEY = 'clock-offset';
// The header has whole seconds and is late by the reply's journey, so less than this is noise.
const TOLERANCE = 2_000;

const offsetAtom = atom(0);
const store = getDefaultStore();

/** The time by the API's clock, which decides every rule, however the device's is set. */
export function now(): Date {
  return new Date(Date.now() + store.get(offsetAtom));
}

export function noteServerTime(dateHeader: unknown): void {
  const offset = Date.parse(String(dateHeader)) - Date.now();
  if (!(Math.abs(offset - store.get(offsetAtom)) > TOLERANCE)) return;
  store.set(offsetAtom, offset);
  storage.write(KEY, offset);
}

export async function restoreClock(): Promise<void> {
  store.set(offsetAtom, (await storage.read<number>(KEY)) ?? 0);
}

/** `now()`, drawn again every `tick` milliseconds. */
export function useNow(tick = 15_000): Date {
  const offset = useAtomValue(offsetAtom);
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, tick);
    return () => clearInterval(timer);
  }, [tick]);
  return new Date(Date.now() + offset);
}
