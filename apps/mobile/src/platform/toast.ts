import { atom, getDefaultStore } from 'jotai';
import { AccessibilityInfo } from 'react-native';

export interface Notice {
  kind: 'success' | 'error' | 'info';
  message: string;
  action?: { label: string; run(): void } | undefined;
}

export const toastAtom = atom<Notice | null>(null);

const READING_TIME = 4_000;
const DECIDING_TIME = 12_000;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Takes the toast down; given a notice, only if that one is still up. */
function dismiss(notice?: Notice): void {
  const store = getDefaultStore();
  if (notice && store.get(toastAtom) !== notice) return;
  clearTimeout(timer);
  store.set(toastAtom, null);
}

function shower(kind: Notice['kind']): (message: string, action?: Notice['action']) => Notice {
  return (message, action) => {
    const notice = { kind, message, action };
    clearTimeout(timer);
    timer = setTimeout(dismiss, action ? DECIDING_TIME : READING_TIME);
    getDefaultStore().set(toastAtom, notice);
    AccessibilityInfo.announceForAccessibility(message);
    return notice;
  };
}

export const toast = {
  success: shower('success'),
  error: shower('error'),
  info: shower('info'),
  dismiss,
};
