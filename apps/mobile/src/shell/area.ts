import type { Role } from '@kickstand/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { Params, ScreenParams, ScreenProps, TabParams } from '../navigation/routes';
import type { Glyph } from '../ui/Icon';

export type Audience = Role | 'signedOut';

export type Load<Props> = () => Promise<{ default: (props: Props) => ReactNode }>;

export type Translate = TFunction<
  ['common', 'accounts', 'rider', 'staff', 'admin', 'logbook', 'notices']
>;

interface Entry<Name extends keyof Params> {
  name: Name;
  /** Its URL, such as `bookings/:id`. Other parameters go in the query string. */
  path: string;
  for: readonly Audience[];
  title: (t: Translate) => string;
  load: Load<ScreenProps<Name>>;
}

export type ScreenEntry = {
  [Name in keyof ScreenParams]: Entry<Name> & {
    /** `none` is for a screen that draws its own heading. */
    header?: 'none';
  };
}[keyof ScreenParams];

export type TabEntry = {
  [Name in keyof TabParams]: Entry<Name> & {
    icon: Glyph;
    /** Tabs stand in rising order, and the first is the role's home. */
    order: number;
    /** A shorter name for the tab bar. */
    label?: (t: Translate) => string;
    /** The bottom bar holds five, so there it counts as part of this tab, which must link to it. */
    onPhonesUnder?: keyof TabParams;
    useBadge?: () => number | undefined;
  };
}[keyof TabParams];

/** What one part of the product adds to the app. */
export interface Area {
  tabs: readonly TabEntry[];
  screens: readonly ScreenEntry[];
  /** Components that draw nothing and stay mounted on every screen, to run app-wide hooks. */
  background?: readonly { for: readonly Audience[]; load: Load<object> }[];
}
