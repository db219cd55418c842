import type { ComponentProps, ReactNode } from 'react';
import { Pending } from './Pending';
import { Screen } from './Screen';

export function PendingScreen({
  title = '',
  read,
}: ComponentProps<typeof Pending> & { title?: string }): ReactNode {
  return (
    <Screen title={title}>
      <Pending read={read} />
    </Screen>
  );
}
