import type {Duplicate} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {StoredPicture, ThumbFrame} from '@/components/plant/photos/PhotoThumb';
import {PhotoViewer} from '@/components/plant/photos/PhotoViewer';
import {AppText, Caption} from '@/components/ui/AppText';
import {Column, Row} from '@/components/ui/Flex';
import {Section} from '@/components/ui/Section';
import {Touchable} from '@/components/ui/Touchable';
import type {ShownOrder} from '@/data/orderHooks';
import {whenText} from '@/format/dates';
import {useOrderNames} from '@/screens/orders/useOrderNames';

function OtherReport({report, author}: {report: Duplicate; author: string}): ReactElement {
  const [viewing, setViewing] = useState<number>();
  const labelOf = (index: number): string => `photo ${index + 1} of #${report.number}`;
  const picture = (index: number, whole?: boolean): ReactElement => (
    <StoredPicture
      photo={{id: report.photoIds[index] ?? '', workOrderId: report.id}}
      label={labelOf(index)}
      whole={whole}
    />
  );
  return (
    <Column gap="xs">
      <AppText kind="strong" selectable>
        #{report.number} {report.title}
      </AppText>
      <Caption>
        {author}, {whenText(report.createdAt)}
      </Caption>
      {report.description ? <AppText selectable>{report.description}</AppText> : null}
      <Row wrap>
        {report.photoIds.map((id, index) => (
          <Touchable
            key={id}
            aria-label={`View ${labelOf(index)}`}
            onPress={() => setViewing(index)}
          >
            <ThumbFrame>{picture(index)}</ThumbFrame>
          </Touchable>
        ))}
      </Row>
      {viewing !== undefined && (
        <PhotoViewer
          count={report.photoIds.length}
          index={viewing}
          onIndex={setViewing}
          renderPhoto={index => picture(index, true)}
        />
      )}
    </Column>
  );
}

/** What the others who reported this problem wrote and photographed. */
export function DuplicatesSection({order}: {order: ShownOrder}): ReactElement | null {
  const nameOf = useOrderNames(order);
  return order.duplicates.length === 0 ? null : (
    <Section ruled title="Also reported as">
      {order.duplicates.map(report => (
        <OtherReport
          key={report.id}
          report={report}
          author={report.reporterName ?? nameOf(report.requesterId)}
        />
      ))}
    </Section>
  );
}
