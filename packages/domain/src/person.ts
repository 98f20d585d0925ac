export const ROLES = ['owner', 'staff', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const LOCALES = ['en', 'pt-BR'] as const;
export type Locale = (typeof LOCALES)[number];
