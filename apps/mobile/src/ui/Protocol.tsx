import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '../platform/clipboard';
import { toast } from '../platform/toast';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Text } from './Text';

export function CopyButton({ text, label }: { text: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const copy = async (): Promise<void> => {
    if (await copyText(text)) toast.success(t('copied'));
    else toast.error(t('notCopied'));
  };
  return <IconButton icon={Copy} ink="muted" label={label} onPress={copy} />;
}

export function Protocol({ protocol, large }: { protocol: string; large?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline gap="xs">
      <Text mono selectable preset={large ? 'title' : 'body'} weight="medium">
        {protocol}
      </Text>
      <CopyButton text={protocol} label={t('copyProtocol')} />
    </Inline>
  );
}
