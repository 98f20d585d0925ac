import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { JobPane } from './JobPane';

export default function StaffBookingScreen({ params }: ScreenProps<'StaffBooking'>): ReactElement {
  return <JobPane id={params.id} />;
}
