import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { MotorcycleDrawing } from './MotorcycleDrawing';
import { Text } from './Text';
import { makeStyles, space } from './theme';

interface EmptyStateProps {
  title: string;
  message?: string | undefined;
  /** Stands in for the drawing of a motorcycle. */
  icon?: Glyph;
  /** The one action that it offers. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {icon ? (
        <View style={styles.disc}>
          <Icon glyph={icon} ink="muted" size={28} />
        </View>
      ) : (
        <MotorcycleDrawing />
      )}
      <View style={styles.words}>
        <Text preset="title" align="center" heading={2}>
          {title}
        </Text>
        {message ? (
          <Text ink="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingVertical: space.xxl,
  },
  disc: { padding: space.lg, borderRadius: 32, backgroundColor: colours.sunken },
  words: { gap: space.sm, width: '100%', maxWidth: 360 },
}));
