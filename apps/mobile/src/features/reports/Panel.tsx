import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function Panel({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card style={{ flexGrow: 1, flexShrink: 1, flexBasis: 380 }}>
      <Text heading={2} weight="bold">
        {title}
      </Text>
      {children}
    </Card>
  );
}
