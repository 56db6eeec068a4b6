import {memo, type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppIcon} from '@/components/ui/AppIcon';
import {Ellipsis} from '@/components/ui/icons';
import {lazyComponent, Nothing} from '@/components/ui/lazyComponent';
import {Touchable} from '@/components/ui/Touchable';
import {AppText} from '@/components/ui/AppText';
import {colors, radii, shadows, space} from '@/theme/tokens';
import {type MenuEntry, useMenu} from './menuEntries';

const OverflowMenu = lazyComponent(
  async () => (await import('./OverflowMenu')).OverflowMenu,
  Nothing,
);

function Tab({
  label,
  icon,
  open,
  current,
}: Pick<MenuEntry, 'label' | 'icon' | 'open'> & {current: boolean}): ReactElement {
  const color = current ? colors.primary : colors.secondary;
  return (
    <Touchable
      aria-label={label}
      {...{'aria-current': current && 'page'}}
      onPress={open}
      style={styles.tab}
    >
      <View style={[styles.capsule, current && styles.capsuleOn]}>
        <AppIcon shape={icon} size={22} color={color} />
      </View>
      <AppText
        kind={current ? 'pill' : 'meta'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export const BottomTabs = memo(({current}: {current: string}): ReactElement => {
  const {bottom} = useSafeAreaInsets();
  const [moreOpen, setMoreOpen] = useState(false);
  const menu = useMenu();
  const rest = menu.filter(entry => !entry.tab);
  return (
    <View style={styles.behind}>
      <View role="navigation" style={[styles.bar, {paddingBottom: bottom + space.sm}]}>
        {menu.map(
          entry =>
            entry.tab && <Tab key={entry.name} {...entry} current={entry.name === current} />,
        )}
        <Tab
          label="More"
          icon={Ellipsis}
          open={() => setMoreOpen(true)}
          current={rest.some(entry => entry.name === current)}
        />
      </View>
      {moreOpen && <OverflowMenu entries={rest} onClose={() => setMoreOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  behind: {backgroundColor: colors.pageFoot},
  bar: {
    flexDirection: 'row',
    paddingTop: space.sm,
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    backgroundColor: colors.glassStrong,
    boxShadow: shadows.upward,
  },
  tab: {flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2},
  capsule: {
    width: 50,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  capsuleOn: {backgroundColor: colors.tint},
});
