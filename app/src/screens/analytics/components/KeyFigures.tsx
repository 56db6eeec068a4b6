import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppIcon} from '@/components/ui/AppIcon';
import {AppText, Caption} from '@/components/ui/AppText';
import {Row, useWide} from '@/components/ui/Flex';
import {GlassTouchable} from '@/components/ui/Glass';
import {ChevronRight} from '@/components/ui/icons';
import {useMoney} from '@/data/sessionHooks';
import {type FigureName, KEY_FIGURES, type KeyFigure, valueText} from '@/screens/analytics/figures';
import {useOpenList} from '@/screens/orderList/useOpenList';
import {colors, space, textWidth} from '@/theme/tokens';
import {PanelGrid, type Report} from './Panel';

/** A tile for each figure, which opens what it is counted from. */
export function KeyFigures({figures, asked, names}: Report & {names: FigureName[]}): ReactElement {
  const navigation = useNavigation();
  const openList = useOpenList();
  const money = useMoney();
  const wide = useWide();
  function open({rows}: KeyFigure): void {
    if (rows === 'orders') {
      openList(asked);
    } else if (rows === 'stops') {
      navigation.navigate('Stops', asked);
    } else {
      navigation.navigate('FigureRows', {...asked, figure: rows});
    }
  }
  return (
    <PanelGrid>
      {names.map(name => {
        const figure: KeyFigure = KEY_FIGURES[name];
        return (
          <GlassTouchable
            key={name}
            testID={`figure-${name}`}
            style={[styles.tile, wide && styles.inOneRow]}
            onPress={() => open(figure)}
          >
            <Row spread top gap="none">
              <AppText kind="meta" color={colors.label}>
                {figure.label}
              </AppText>
              <AppIcon shape={ChevronRight} size={16} color={colors.secondary} />
            </Row>
            <AppText kind={wide ? 'title' : 'bar'}>{valueText(figure, figures, money)}</AppText>
            <Caption>{figure.note(figures)}</Caption>
          </GlassTouchable>
        );
      })}
    </PanelGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    minWidth: textWidth(140),
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingRight: space.sm,
  },
  inOneRow: {flexBasis: '15%', minWidth: textWidth(190)},
});
