import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { NotReady } from '@/components/ui/not-ready';
import { Page } from '@/components/ui/page';
import type { Loading } from '@/hooks/loading';

/** Stands in for a screen whose subject is still loading, failed to load or is `missing`. */
export function PendingPage({
  missing,
  state,
  title,
}: {
  missing?: string;
  state: Loading<unknown>;
  title: string;
}): ReactNode {
  return (
    <Page title={title}>
      <NotReady state={state} />
      {state.status === 'ready' && missing ? <EmptyState icon="search-off" text={missing} /> : null}
    </Page>
  );
}
