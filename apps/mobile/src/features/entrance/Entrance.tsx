import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useGo } from '../../navigation/use-go';
import { IconButton } from '../../ui/IconButton';
import { Wordmark } from '../../ui/Mark';
import { Screen } from '../../ui/Screen';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles, space, TARGET, useIsWide } from '../../ui/theme';
import { Hero } from './Hero';

interface EntranceProps {
  title: string;
  lead?: string | undefined;
  /** The first screen, which has nothing to go back to and shows the drawing on phones too. */
  first?: boolean;
  /** Pinned above the keyboard on a phone, and beneath the fields on a wide screen. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Below this, the drawing would push the fields off a phone's screen. */
const HEIGHT_FOR_HERO = 780;

/** The frame of every screen that comes before signing in. */
export function Entrance({ title, lead, first, actions, children }: EntranceProps): ReactElement {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  const wide = useIsWide();
  const { width, height } = useWindowDimensions();
  return (
    <View style={styles.page}>
      {wide && <Showroom />}
      <View style={styles.pane}>
        <Screen width="narrow" footer={!wide && actions}>
          <TopBar back={!first} wordmark={!wide} />
          {first && !wide && height >= HEIGHT_FOR_HERO && (
            <View style={styles.hero}>
              <Hero width={Math.min(width - 2 * space.xxl, 340)} />
              <Text ink="muted" align="center">
                {t('welcome.headline')}
              </Text>
            </View>
          )}
          <Stack gap="xl" style={wide && styles.centred}>
            <Stack gap="sm">
              <Text preset="display" heading={1}>
                {title}
              </Text>
              {lead ? <Text ink="muted">{lead}</Text> : null}
            </Stack>
            {children}
            {wide && <Stack gap="sm">{actions}</Stack>}
          </Stack>
        </Screen>
      </View>
    </View>
  );
}

function TopBar({ back, wordmark }: { back: boolean; wordmark: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  return (
    <Inline gap="xs" style={[styles.bar, back && styles.outdented]}>
      {back && <IconButton icon={ArrowLeft} label={t('back')} onPress={go.back} />}
      {wordmark && <Wordmark />}
    </Inline>
  );
}

function Showroom(): ReactElement {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  return (
    <View style={[styles.pane, styles.showroom]}>
      <Wordmark />
      <Stack grow gap="xxl" align="center" justify="center">
        <Hero width={Math.min(width * 0.38, height * 0.7, 620)} />
        <Stack gap="sm" style={styles.pitch}>
          <Text preset="title" align="center">
            {t('welcome.headline')}
          </Text>
          <Text ink="muted" align="center">
            {t('welcome.pitch')}
          </Text>
        </Stack>
      </Stack>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colours.ground },
  pane: { flex: 1 },
  showroom: {
    padding: space.xxl,
    backgroundColor: colours.surface,
    borderRightWidth: 1,
    borderRightColor: colours.hairline,
  },
  pitch: { maxWidth: 400 },
  bar: { minHeight: TARGET },
  outdented: { marginLeft: -space.md },
  hero: { alignItems: 'center', gap: space.lg, paddingVertical: space.sm },
  centred: { flexGrow: 1, justifyContent: 'center', paddingBottom: TARGET },
}));
