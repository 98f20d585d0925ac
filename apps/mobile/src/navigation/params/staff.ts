export type StaffTabs = { Agenda: { date?: string } | undefined };

export type StaffScreens = { StaffBooking: { id: string } };
