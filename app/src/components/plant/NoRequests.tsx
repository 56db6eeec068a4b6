import type {ReactElement} from 'react';
import {EmptyView} from '@/components/ui/EmptyView';
import {ClipboardList} from '@/components/ui/icons';

export function NoRequests(): ReactElement {
  return (
    <EmptyView icon={ClipboardList} title="No requests yet – scan a machine to report an issue." />
  );
}
