export type RiderTabs = {
  Garage: undefined;
  History: { motorcycleId?: string; status?: string } | undefined;
};

export type RiderScreens = {
  Motorcycle: { id: string };
  Book: { motorcycleId: string; unitId?: string; serviceTypeId?: string };
  Booking: { id: string };
};
