import type { LogbookLine } from '@kickstand/contract';
import type { DistanceUnit } from '@kickstand/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joined } from '../i18n/joined';
import { useFormat } from '../i18n/use-format';
import { Badge } from '../ui/Badge';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { space } from '../ui/theme';

interface WorkRowProps {
  work: Pick<LogbookLine, 'date' | 'mileageKm' | 'description'>;
  unit: DistanceUnit | undefined;
  cost?: string | undefined;
  /** Free text, cut to two lines. */
  remark?: string | null;
  /** Badges. */
  children?: ReactNode;
  onPress?: () => void;
}

/** One piece of work on a motorcycle, in its logbook, an import's preview or its service record. */
export function WorkRow({
  work,
  unit,
  cost,
  remark,
  children,
  onPress,
}: WorkRowProps): ReactElement {
  const format = useFormat();
  const mileage = work.mileageKm !== null && format.distance(work.mileageKm, unit);
  const content = (
    <>
      <Inline align="flex-start" gap="md">
        <Text weight="medium" style={styles.description}>
          {work.description}
        </Text>
        {cost ? (
          <Text figures weight="medium">
            {cost}
          </Text>
        ) : null}
      </Inline>
      <Text figures preset="label" weight="regular" ink="muted">
        {joined(format.date(work.date), mileage)}
      </Text>
      {remark ? (
        <Text preset="label" weight="regular" numberOfLines={2}>
          {remark}
        </Text>
      ) : null}
      <Inline wrap style={styles.badges}>
        {children}
      </Inline>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** Who vouches for a row. `own` names the rider's rows to whoever is reading. */
export function SourceBadge({
  source,
  own,
}: {
  source: LogbookLine['source'];
  own: string;
}): ReactElement {
  const { t } = useTranslation('logbook');
  return source === 'workshop' ? (
    <Badge tone="success" icon={BadgeCheck} label={t('byWorkshop')} />
  ) : (
    <Badge icon={UserRoundPen} label={own} />
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md, outlineOffset: -2 },
  description: { flex: 1, minWidth: 0 },
  badges: { paddingTop: space.xs },
});
