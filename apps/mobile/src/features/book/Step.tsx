import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles, space } from '../../ui/theme/index';

const STEPS = [1, 2, 3, 4, 5];

interface StepProps {
  step: number;
  title: string;
  /** What has been chosen so far. */
  subtitle?: string | undefined;
  footer?: ReactNode;
  /** Nothing when a link leads here past the earlier steps. */
  children: ReactNode;
}

export function Step({ step, title, subtitle, footer, children }: StepProps): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const styles = useStyles();
  return (
    <Screen footer={footer}>
      <View aria-hidden style={styles.track}>
        {STEPS.map((each) => (
          <View key={each} style={[styles.segment, each <= step && styles.reached]} />
        ))}
      </View>
      <Stack gap="xs">
        <Text preset="caption" ink="muted">
          {t('step', { step })}
        </Text>
        <Text preset="display" heading={2}>
          {title}
        </Text>
        {subtitle ? <Text ink="muted">{subtitle}</Text> : null}
      </Stack>
      {children || <Button label={t('toGarage')} onPress={() => go.tab('Garage')} />}
    </Screen>
  );
}

const useStyles = makeStyles((colours) => ({
  track: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colours.hairline },
  reached: { backgroundColor: colours.accent },
}));
