import {type Asset, mayReadMeter} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Buttons';
import {Row, useWide} from '@/components/ui/Flex';
import {Gauge, Printer} from '@/components/ui/icons';
import {Facts, Section} from '@/components/ui/Section';
import {useMe} from '@/data/sessionHooks';
import {dateText} from '@/format/dates';
import {meterText} from '@/format/numbers';
import {MeterSheet} from './MeterSheet';

export function AssetFacts({asset}: {asset: Asset}): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const wide = useWide();
  const [reading, setReading] = useState(false);
  const metered = mayReadMeter(me);
  return (
    <Section ruled title="Details">
      <Facts
        columns={wide ? 3 : 2}
        facts={[
          {label: 'Tag', value: asset.tag},
          {label: 'Location', value: asset.location || '—'},
          {label: 'Model', value: asset.model ?? '—'},
          {label: 'Serial', value: asset.serial ?? '—'},
          {label: 'Hour meter', value: meterText(asset.meterHours)},
          {label: 'Added', value: dateText(asset.createdAt)},
        ]}
      />
      {metered && (
        <Row wrap>
          <Button
            look="white"
            label="Update meter"
            icon={Gauge}
            grow={!wide}
            onPress={() => setReading(true)}
          />
          {me.role === 'manager' && (
            <Button
              look="white"
              label="Print tag"
              icon={Printer}
              grow={!wide}
              onPress={() => navigation.navigate('TagLabel', {assetId: asset.id})}
            />
          )}
        </Row>
      )}
      {reading && <MeterSheet asset={asset} onClose={() => setReading(false)} />}
    </Section>
  );
}
