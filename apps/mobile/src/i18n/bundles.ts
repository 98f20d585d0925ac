import type { Locale } from '@kickstand/domain';
import { en as messages } from '@kickstand/domain/messages/en/index';
import accounts from './en/accounts';
import type admin from './en/admin';
import common from './en/common';
import logbook from './en/logbook';
import notices from './en/notices';
import rider from './en/rider';
import type staff from './en/staff';

/** The English that every rider needs, which comes with the app's first script. */
export const builtIn = { common, messages, accounts, rider, logbook, notices };

export type Strings = typeof builtIn & { staff: typeof staff; admin: typeof admin };
export type Namespace = keyof Strings;

type Load = () => Promise<{ default: object }>;

export const loaders: Record<Locale, Partial<Record<Namespace, Load>>> = {
  en: { staff: () => import('./en/staff'), admin: () => import('./en/admin') },
  'pt-BR': {
    messages: async () => ({
      default: (await import('@kickstand/domain/messages/pt-BR/index')).ptBR,
    }),
    common: () => import('./pt-BR/common'),
    accounts: () => import('./pt-BR/accounts'),
    rider: () => import('./pt-BR/rider'),
    logbook: () => import('./pt-BR/logbook'),
    notices: () => import('./pt-BR/notices'),
    staff: () => import('./pt-BR/staff'),
    admin: () => import('./pt-BR/admin'),
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Strings;
  }
}
