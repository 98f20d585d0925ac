export type RiderTabs = {
  Garage: undefined;
  History: { motorcycleId?: string; status?: string } | undefined;
};

type OfMotorcycle = { motorcycleId: string };

export type RiderScreens = {
  AddMotorcycle: undefined;
  Motorcycle: { id: string };
  EditMotorcycle: { id: string };
  Book: OfMotorcycle & { unitId?: string; serviceTypeId?: string };
  BookMileage: OfMotorcycle;
  BookService: OfMotorcycle;
  BookTime: OfMotorcycle;
  BookReview: OfMotorcycle;
  Booked: { id: string };
  Booking: { id: string };
  Rate: { id: string };
  Reschedule: { id: string };
  Claim: undefined;
};
