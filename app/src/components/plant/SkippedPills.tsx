import type {OrderRow} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Row} from '@/components/ui/Flex';
import {Pill} from '@/components/ui/Pill';

/** The checks that the work on an order went without. */
export function skippedChecks(order: OrderRow): string[] {
  const {assetVerifiedMethod: method, checklistDone, checklistTotal} = order;
  const checks = [
    method === null && 'Not verified',
    method === 'typed' && 'Tag typed',
    checklistDone < checklistTotal && `${checklistDone} of ${checklistTotal} ticked`,
  ];
  return order.startedAt && !order.imported ? checks.filter(check => check !== false) : [];
}

export function SkippedPills({order}: {order: OrderRow}): ReactElement | null {
  const skipped = skippedChecks(order);
  return skipped.length === 0 ? null : (
    <Row wrap>
      {skipped.map(label => (
        <Pill key={label} label={label} tone="amber" />
      ))}
    </Row>
  );
}
