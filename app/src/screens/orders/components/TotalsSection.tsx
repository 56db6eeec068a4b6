import {durationText, minutesOnHold, seesCosts} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Column, Hairline, Row} from '@/components/ui/Flex';
import {Section} from '@/components/ui/Section';
import {AppText} from '@/components/ui/AppText';
import {useNow} from '@/data/useNow';
import {useMe, useMoney} from '@/data/sessionHooks';
import type {ShownOrder} from '@/data/orderHooks';

function Line({label, value, sum}: {label: string; value: string; sum?: boolean}): ReactElement {
  return (
    <Row spread accessible testID={`total-${label}`}>
      <AppText kind={sum ? 'lead' : 'body'} quiet={!sum}>
        {label}
      </AppText>
      <AppText kind={sum ? 'lead' : 'body'}>{value}</AppText>
    </Row>
  );
}

export function TotalsTable({order}: {order: ShownOrder}): ReactElement {
  const money = useMoney();
  const now = useNow();
  const {minutes, labour, parts, total, resolutionMinutes} = order.totals;
  return (
    <Column gap="sm">
      <Line label="Time worked" value={durationText(minutes)} />
      {order.events.some(event => event.to === 'on_hold') && (
        <Line label="Time on hold" value={durationText(minutesOnHold(order.events, now))} />
      )}
      <Line
        label="Resolution time"
        value={resolutionMinutes === null ? '—' : durationText(resolutionMinutes)}
      />
      {seesCosts(useMe()) && total !== null && (
        <>
          <Line label="Labour" value={money(labour)} />
          <Line label="Parts" value={money(parts)} />
          <Hairline />
          <Line sum label="Total" value={money(total)} />
        </>
      )}
    </Column>
  );
}

export function TotalsSection({order, ruled}: {order: ShownOrder; ruled: boolean}): ReactElement {
  return (
    <Section ruled={ruled} title="Totals">
      <TotalsTable order={order} />
    </Section>
  );
}
