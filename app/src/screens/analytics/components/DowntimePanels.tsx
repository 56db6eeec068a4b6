import type {AnalyticsQuery} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Row} from '@/components/ui/Flex';
import {counted, listed} from '@/format/words';
import {hoursText, monthName, monthsToShow, PHASE_LOOKS} from '@/screens/analytics/figures';
import {space} from '@/theme/tokens';
import {Panel, PanelChart, Ranking, type Report} from './Panel';

export function DowntimePanels({figures, asked}: Report): ReactElement | null {
  const navigation = useNavigation();
  const open = (narrowed?: Partial<AnalyticsQuery>): void =>
    navigation.navigate('Stops', {...asked, ...narrowed});
  if (figures.downtimeByAsset.length === 0) {
    return null;
  }
  const locations = figures.downtimeByLocation.filter(({location}) => location !== '');
  return (
    <>
      <Panel
        whole
        title="Downtime by month"
        note="A stop is repairing while one of its orders is in progress, else on hold while one is on hold, else waiting."
        link={{label: 'See stops', onPress: () => open()}}
      >
        <Row wrap style={styles.legend}>
          {PHASE_LOOKS.map(({field, name, color}) => (
            <Row key={field}>
              <View style={[styles.swatch, {backgroundColor: color}]} />
              <AppText kind="small">
                {name} {hoursText(figures.downtime[field])}
              </AppText>
            </Row>
          ))}
        </Row>
        <PanelChart
          title="Downtime by month"
          partColors={PHASE_LOOKS.map(phase => phase.color)}
          bars={monthsToShow(figures).map(month => ({
            label: monthName(month.month),
            value: month.minutes,
            valueText: hoursText(month.minutes),
            parts: PHASE_LOOKS.map(({field}) => month[field]),
            spoken: listed(
              PHASE_LOOKS.map(({field, name}) => `${name} ${hoursText(month[field])}`),
            ),
          }))}
        />
      </Panel>
      <Panel title="Machines that lose most" note="By their downtime in this range.">
        <Ranking
          rows={figures.downtimeByAsset.map(({assetId, name, tag, stops, minutes}) => ({
            key: assetId,
            label: name,
            detail: `${tag} · ${counted(stops, 'stop')}`,
            value: hoursText(minutes),
            onPress: () => open({assetId}),
          }))}
        />
      </Panel>
      {locations.length > 0 && (
        <Panel
          title="Locations that lose most"
          note="The downtime of the machines that are there now."
        >
          <Ranking
            rows={locations.map(({location, stops, minutes}) => ({
              key: location,
              label: location,
              detail: counted(stops, 'stop'),
              value: hoursText(minutes),
              onPress: () => open({location}),
            }))}
          />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  legend: {columnGap: space.lg, rowGap: space.xs},
  swatch: {width: 12, height: 12, borderRadius: 3},
});
