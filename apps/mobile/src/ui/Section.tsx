import type { ReactElement, ReactNode } from 'react';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { space } from './theme';

interface SectionProps {
  title: string;
  hint?: string;
  /** Sits at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm" style={{ paddingTop: action ? 0 : space.sm }}>
      <Inline wrap justify="space-between">
        <Text heading={2} weight="bold">
          {title}
        </Text>
        {action}
      </Inline>
      {hint ? (
        <Text preset="caption" ink="muted">
          {hint}
        </Text>
      ) : null}
      <Stack>{children}</Stack>
    </Stack>
  );
}
