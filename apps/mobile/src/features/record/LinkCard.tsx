import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../data/core/use-write';
import { type OwnRecord, useRecordLinkWrites } from '../../data/records';
import { apiOrigin } from '../../platform/origin';
import { shareLink } from '../../platform/share';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { IconButton } from '../../ui/IconButton';
import { CopyButton } from '../../ui/Protocol';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles, radius, space } from '../../ui/theme';

function Address({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  return (
    <Inline gap="xs" style={styles.address}>
      <Text mono selectable preset="caption" style={styles.url}>
        {url}
      </Text>
      <CopyButton text={url} label={t('record.copy')} />
      {shareLink && (
        <IconButton
          icon={Share2}
          ink="muted"
          label={t('record.share')}
          onPress={() => shareLink?.(url)}
        />
      )}
    </Inline>
  );
}

export function LinkCard({
  motorcycleId,
  link,
}: {
  motorcycleId: string;
  link: OwnRecord['link'];
}): ReactElement {
  const { t } = useTranslation('logbook');
  const writes = useRecordLinkWrites(motorcycleId);
  const create = useWrite(writes.create);
  const revoke = useWrite(writes.revoke, { onSuccess: () => toast.success(t('record.revoked')) });
  const askToRevoke = async (): Promise<void> => {
    const question = { title: t('record.revokeQuestion'), message: t('record.revokeHint') };
    if (await confirm({ ...question, confirmLabel: t('record.revoke'), destructive: true }))
      await revoke.run();
  };
  return (
    <Card>
      <Stack gap="xs">
        <Text weight="bold" heading={2}>
          {t('record.link')}
        </Text>
        <Text preset="label" weight="regular" ink="muted">
          {t(link ? 'record.linkOn' : 'record.linkOff')}
        </Text>
      </Stack>
      {link ? (
        <>
          {/* A server with no public address serves the web app where this app reaches it. */}
          <Address url={link.url ?? `${apiOrigin}/records/${link.token}`} />
          <Button
            needsConnection
            variant="danger"
            label={t('record.revoke')}
            busy={revoke.busy}
            onPress={askToRevoke}
          />
        </>
      ) : (
        <Button
          needsConnection
          icon={Link}
          label={t('record.create')}
          busy={create.busy}
          onPress={create.run}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles((colours) => ({
  url: { flex: 1, minWidth: 0 },
  address: {
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colours.sunken,
  },
}));
