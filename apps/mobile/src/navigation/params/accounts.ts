export type AccountsTabs = { Profile: undefined };

export type AccountsScreens = { SignIn: undefined };
