import type { Misfits } from '@kickstand/contract/misfits';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joined } from '../i18n/joined';
import { useFormat } from '../i18n/use-format';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Plate } from '../ui/Plate';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';

interface MisfitListProps {
  misfits: Misfits;
  onOpen?: ((bookingId: string) => void) | undefined;
}

/** The bookings that a change of settings, or a closure, leaves without a place. */
export function MisfitList({ misfits, onOpen }: MisfitListProps): ReactElement {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const unlisted = misfits.total - misfits.items.length;
  return (
    <RowGroup>
      {misfits.items.map((booking) => (
        <Row
          key={booking.id}
          title={format.dateTime(booking)}
          subtitle={joined(booking.serviceName, booking.model)}
          onPress={onOpen && (() => onOpen(booking.id))}
        >
          <Inline wrap style={{ paddingTop: space.xs }}>
            {booking.plate ? <Plate plate={booking.plate} /> : null}
            <Badge tone="warning" label={t(`misfits.reason.${booking.misfit}`)} />
            <Text mono preset="caption" ink="muted">
              {booking.protocol}
            </Text>
          </Inline>
        </Row>
      ))}
      {unlisted > 0 && <Row ink="muted" title={t('misfits.more', { count: unlisted })} />}
    </RowGroup>
  );
}

interface Review {
  /** Resolves to whether to go ahead, and at once if every booking still fits. */
  review(misfits: Misfits): Promise<boolean>;
  sheet: ReactNode;
}

export function useMisfitReview(words: { message: string; confirmLabel: string }): Review {
  const { t } = useTranslation('admin');
  const [asked, setAsked] = useState<{ misfits: Misfits; resolve(yes: boolean): void }>();
  const answer = (yes: boolean): void => {
    setAsked(undefined);
    asked?.resolve(yes);
  };
  const buttons = (
    <>
      <Button variant="filled" label={words.confirmLabel} onPress={() => answer(true)} />
      <Button label={t('misfits.keepEditing')} onPress={() => answer(false)} />
    </>
  );
  return {
    review: async (misfits) =>
      misfits.total === 0 || new Promise((resolve) => setAsked({ misfits, resolve })),
    sheet: asked && (
      <Sheet
        title={t('misfits.title', { count: asked.misfits.total })}
        footer={buttons}
        onClose={() => answer(false)}
      >
        <Text ink="muted">{words.message}</Text>
        <MisfitList misfits={asked.misfits} />
      </Sheet>
    ),
  };
}
