import { useIsWide } from '../ui/theme';
import { useGo } from './use-go';

/** The id that stands for an item that is being added. */
export const NEW = 'new';

/** A list's chosen item: beside the list on a wide screen, and otherwise on a screen of its own. */
export function useChosen(
  params: { id?: string } | undefined,
  screen: 'Unit' | 'ServiceType' | 'UnitRatings' | 'StaffBooking',
): [chosenId: string | undefined, choose: (id: string) => void] {
  const go = useGo();
  const wide = useIsWide();
  return [
    wide ? params?.id : undefined,
    (id) => (wide ? go.setParams({ id }) : go.to(screen, { id })),
  ];
}
