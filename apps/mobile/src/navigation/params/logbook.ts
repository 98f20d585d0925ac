type OfMotorcycle = { motorcycleId: string };

export type LogbookScreens = {
  Logbook: OfMotorcycle;
  AddEntry: OfMotorcycle & { serviceTypeId?: string };
  EditEntry: OfMotorcycle & { entryId: string };
  ImportLogbook: OfMotorcycle;
  Due: OfMotorcycle;
  Record: OfMotorcycle;
  SharedRecord: { token: string };
};
