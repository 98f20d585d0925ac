import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Motorbike from 'lucide-react-native/icons/motorbike';
import GarageScreen from '../../features/garage/GarageScreen';
import type { Area } from '../area';

export const rider: Area = {
  tabs: [
    {
      name: 'Garage',
      path: 'motorcycles',
      for: ['owner'],
      order: 10,
      icon: Motorbike,
      title: (t) => t('rider:garage'),
      // It comes with the app: it is most people's first screen, and the others share its parts.
      load: async () => ({ default: GarageScreen }),
    },
    {
      name: 'History',
      path: 'history',
      for: ['owner'],
      order: 20,
      icon: ClipboardList,
      title: (t) => t('rider:history'),
      load: () => import('../../features/history/HistoryScreen'),
    },
  ],
  screens: [
    {
      name: 'AddMotorcycle',
      path: 'add-motorcycle',
      for: ['owner'],
      title: (t) => t('rider:addMotorcycle'),
      load: () => import('../../features/garage/AddMotorcycleScreen'),
    },
    {
      name: 'Motorcycle',
      path: 'motorcycles/:id',
      for: ['owner'],
      title: (t) => t('rider:motorcycle'),
      load: () => import('../../features/garage/MotorcycleScreen'),
    },
    {
      name: 'EditMotorcycle',
      path: 'motorcycles/:id/edit',
      for: ['owner'],
      title: (t) => t('rider:editMotorcycle'),
      load: () => import('../../features/garage/EditMotorcycleScreen'),
    },
    {
      name: 'Book',
      path: 'book/:motorcycleId/unit',
      for: ['owner'],
      title: (t) => t('rider:book'),
      load: () => import('../../features/book/UnitScreen'),
    },
    {
      name: 'BookMileage',
      path: 'book/:motorcycleId/mileage',
      for: ['owner'],
      title: (t) => t('rider:book'),
      load: () => import('../../features/book/MileageScreen'),
    },
    {
      name: 'BookService',
      path: 'book/:motorcycleId/service',
      for: ['owner'],
      title: (t) => t('rider:book'),
      load: () => import('../../features/book/ServiceScreen'),
    },
    {
      name: 'BookTime',
      path: 'book/:motorcycleId/time',
      for: ['owner'],
      title: (t) => t('rider:book'),
      load: () => import('../../features/book/TimeScreen'),
    },
    {
      name: 'BookReview',
      path: 'book/:motorcycleId/review',
      for: ['owner'],
      title: (t) => t('rider:book'),
      load: () => import('../../features/book/ReviewScreen'),
    },
    {
      name: 'Booked',
      path: 'bookings/:id/confirmed',
      for: ['owner'],
      title: (t) => t('rider:booked'),
      load: () => import('../../features/book/BookedScreen'),
    },
    {
      name: 'Booking',
      path: 'bookings/:id',
      for: ['owner'],
      title: (t) => t('rider:booking'),
      load: () => import('../../features/booking/BookingScreen'),
    },
    {
      name: 'Reschedule',
      path: 'bookings/:id/reschedule',
      for: ['owner', 'staff'],
      title: (t) => t('rider:reschedule.title'),
      load: () => import('../../features/reschedule/RescheduleScreen'),
    },
    {
      name: 'Claim',
      path: 'claim',
      for: ['owner'],
      title: (t) => t('rider:claim.title'),
      load: () => import('../../features/claim/ClaimScreen'),
    },
    {
      name: 'Rate',
      path: 'bookings/:id/rating',
      for: ['owner'],
      title: (t) => t('rider:rate'),
      load: () => import('../../features/booking/RateScreen'),
    },
  ],
};
