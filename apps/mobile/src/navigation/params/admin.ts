export type AdminTabs = { Units: undefined };

export type AdminScreens = { Closures: { unitId: string } };
