import {type Asset, mayWarn} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Buttons';
import {Row, useWide} from '@/components/ui/Flex';
import {Clock, Printer, QrCode} from '@/components/ui/icons';
import {Facts, Section} from '@/components/ui/Section';
import {useMe} from '@/data/sessionHooks';
import {dateText} from '@/format/dates';
import {meterText} from '@/format/numbers';
import {PastWarningsSheet} from './WarningSheets';

export function AssetFacts({asset}: {asset: Asset}): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const wide = useWide();
  const manager = me.role === 'manager';
  const button = {look: 'white', grow: !wide} as const;
  const [lookingBack, setLookingBack] = useState(false);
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
      {mayWarn(me) && (
        <Row wrap>
          {manager && (
            <Button
              {...button}
              label="Print tag"
              icon={Printer}
              onPress={() => navigation.navigate('TagLabel', {assetId: asset.id})}
            />
          )}
          {manager && asset.status !== 'archived' && (
            <Button
              {...button}
              label="Poster"
              icon={QrCode}
              onPress={() => navigation.navigate('Posters', {assetId: asset.id})}
            />
          )}
          <Button
            {...button}
            label="Past warnings"
            icon={Clock}
            onPress={() => setLookingBack(true)}
          />
        </Row>
      )}
      {lookingBack && (
        <PastWarningsSheet assetId={asset.id} onClose={() => setLookingBack(false)} />
      )}
    </Section>
  );
}
