import { ROLES } from '@kickstand/domain';
import type { Area } from '../area';

export const logbook: Area = {
  tabs: [],
  screens: [
    {
      name: 'Logbook',
      path: 'motorcycles/:motorcycleId/logbook',
      for: ['owner'],
      title: (t) => t('logbook:title'),
      load: () => import('../../features/logbook/LogbookScreen'),
    },
    {
      name: 'AddEntry',
      path: 'motorcycles/:motorcycleId/logbook/new',
      for: ['owner'],
      title: (t) => t('logbook:entry.add'),
      load: () => import('../../features/logbook/AddEntryScreen'),
    },
    {
      name: 'EditEntry',
      path: 'motorcycles/:motorcycleId/logbook/entries/:entryId',
      for: ['owner'],
      title: (t) => t('logbook:entry.edit'),
      load: () => import('../../features/logbook/EditEntryScreen'),
    },
    {
      name: 'ImportLogbook',
      path: 'motorcycles/:motorcycleId/logbook/import',
      for: ['owner'],
      title: (t) => t('logbook:import.title'),
      load: () => import('../../features/logbook/import/ImportScreen'),
    },
    {
      name: 'Due',
      path: 'motorcycles/:motorcycleId/due',
      for: ['owner'],
      title: (t) => t('logbook:due.title'),
      load: () => import('../../features/logbook/DueScreen'),
    },
    {
      name: 'Record',
      path: 'motorcycles/:motorcycleId/record',
      for: ['owner'],
      title: (t) => t('logbook:record.title'),
      load: () => import('../../features/record/RecordScreen'),
    },
    {
      name: 'SharedRecord',
      path: 'records/:token',
      for: [...ROLES, 'signedOut'],
      title: (t) => t('logbook:record.title'),
      load: () => import('../../features/record/SharedRecordScreen'),
    },
  ],
};
