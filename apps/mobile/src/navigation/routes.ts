import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountsScreens, AccountsTabs } from './params/accounts';
import type { AdminScreens, AdminTabs } from './params/admin';
import type { LogbookScreens } from './params/logbook';
import type { NoticesTabs } from './params/notices';
import type { RiderScreens, RiderTabs } from './params/rider';
import type { StaffScreens, StaffTabs } from './params/staff';

// Every parameter is a string, because on the web it lives in the URL.

export type TabParams = AccountsTabs & RiderTabs & StaffTabs & AdminTabs & NoticesTabs;

export type ScreenParams = AccountsScreens &
  RiderScreens &
  StaffScreens &
  AdminScreens &
  LogbookScreens;

export type StackParams = ScreenParams & { Home: NavigatorScreenParams<TabParams> | undefined };

export type Params = TabParams & ScreenParams;

export interface ScreenProps<Name extends keyof Params> {
  params: Params[Name];
}
