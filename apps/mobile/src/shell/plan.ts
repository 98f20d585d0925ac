import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../navigation/routes';
import type { Area, Audience } from './area';
import { accounts } from './areas/accounts';
import { admin } from './areas/admin';
import { logbook } from './areas/logbook';
import { notices } from './areas/notices';
import { rider } from './areas/rider';
import { staff } from './areas/staff';
import { users } from './areas/users';

const areas = [accounts, rider, staff, admin, users, logbook, notices];

export interface Plan extends Required<Area> {
  /** What lies beneath every other screen, so that Back works after a link or a reload. */
  root: 'Home' | 'SignIn';
  links: LinkingOptions<StackParams>['config'];
}

function pathsOf(entries: readonly { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(entries.map(({ name, path }) => [name, path]));
}

/** The tabs, screens and URLs that exist for one audience. Nobody else's can be reached. */
export function planFor(audience: Audience): Plan {
  const theirs = (entry: { for: readonly Audience[] }): boolean => entry.for.includes(audience);
  const tabs = areas.flatMap((area) => area.tabs.filter(theirs)).sort((a, b) => a.order - b.order);
  const screens = areas.flatMap((area) => area.screens.filter(theirs));
  const background = areas.flatMap((area) => area.background?.filter(theirs) ?? []);
  const root = audience === 'signedOut' ? 'SignIn' : 'Home';
  const home = root === 'Home' && { Home: { screens: pathsOf(tabs) } };
  const links = { initialRouteName: root, screens: { ...home, ...pathsOf(screens) } } as const;
  return { tabs, screens, background, root, links };
}
