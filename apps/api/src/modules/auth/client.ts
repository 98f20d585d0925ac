import type { Locale } from '@kickstand/domain';
import Bowser from 'bowser';
import type { SessionRow } from '../../db/schema/accounts';

// What a request says about the device that sent it.

export type DeviceLabel = Pick<SessionRow, 'browser' | 'system'>;

const MAX_AGENT_LENGTH = 300;
const MAX_NAME_LENGTH = 40;

/** Enough to tell one's own sign-ins apart, and no more: no version and no network address. */
export function deviceOf(request: Request): DeviceLabel {
  const agent = request.headers.get('user-agent')?.slice(0, MAX_AGENT_LENGTH) || 'unknown';
  // The phone app's calls carry the name of its system's HTTP library.
  if (agent.includes('CFNetwork/')) return { browser: null, system: 'iOS' };
  if (agent.startsWith('okhttp/')) return { browser: null, system: 'Android' };
  const { browser, os } = Bowser.parse(agent);
  return { browser: browser.name?.slice(0, MAX_NAME_LENGTH) || null, system: os.name ?? null };
}

export function localeOf(request: Request): Locale {
  return /^pt\b/i.test(request.headers.get('accept-language') ?? '') ? 'pt-BR' : 'en';
}
