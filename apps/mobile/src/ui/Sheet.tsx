import type { ReactElement } from 'react';
import { Overlays } from './Overlays';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet on a phone and a dialog on anything wider. It is open while it is rendered. */
export function Sheet(props: SheetProps): ReactElement {
  return <SheetFrame {...props} overlay={<Overlays />} />;
}
