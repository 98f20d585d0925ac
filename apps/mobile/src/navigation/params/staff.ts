/** The day on show, today if none, and on a wide screen the booking that stands beside it. */
export type BoardParams = { date?: string; id?: string };

export type StaffTabs = {
  Agenda: BoardParams | undefined;
  Week: { from?: string } | undefined;
  Search: { id?: string } | undefined;
};

export type StaffScreens = {
  StaffBooking: { id: string };
  NewBooking: undefined;
  UnitAgenda: BoardParams & { unitId: string };
};
