export type LogbookScreens = { Logbook: { motorcycleId: string } };
