/** On a wide screen, the item that stands beside the list. `new` is one that is being added. */
type Chosen = { id?: string } | undefined;

export type AdminTabs = {
  Units: Chosen;
  ServiceTypes: Chosen;
  Reports: { unitId?: string; from?: string; to?: string } | undefined;
  Ratings: Chosen;
  AuditLog: undefined;
  System: undefined;
  OwnClosures: undefined;
};

export type AdminScreens = {
  Unit: { id: string };
  ServiceType: { id: string };
  UnitRatings: { id: string };
  Closures: { unitId: string };
  NewClosure: { unitId: string };
};
