import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column} from '../components/ui/Flex';
import {Glyph, GlyphTile} from '../components/ui/Glyph';
import {Ellipsis} from '../components/ui/glyphs';
import {OptionRow} from '../components/ui/OptionRow';
import {Sheet} from '../components/ui/Sheet';
import {Tap} from '../components/ui/Tap';
import {Txt} from '../components/ui/Txt';
import {colors, radii, shadows, space} from '../theme/tokens';
import {type MenuEntry, useMenu} from './menuEntries';

function Tab({
  label,
  glyph,
  open,
  current,
}: Pick<MenuEntry, 'label' | 'glyph' | 'open'> & {current: boolean}): ReactElement {
  const color = current ? colors.primary : colors.secondary;
  return (
    <Tap
      aria-label={label}
      {...{'aria-current': current && 'page'}}
      onPress={open}
      style={styles.tab}
    >
      <View style={[styles.capsule, current && styles.capsuleOn]}>
        <Glyph shape={glyph} size={22} color={color} />
      </View>
      <Txt
        kind={current ? 'pill' : 'meta'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Txt>
    </Tap>
  );
}

export function TabStrip({current}: {current: string}): ReactElement {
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
          glyph={Ellipsis}
          open={() => setMoreOpen(true)}
          current={rest.some(entry => entry.name === current)}
        />
      </View>
      {moreOpen && (
        <Sheet title="More" onClose={() => setMoreOpen(false)}>
          <Column gap="xs">
            {rest.map(({name, label, glyph, open}) => (
              <OptionRow
                key={name}
                label={label}
                leading={<GlyphTile shape={glyph} />}
                onPress={() => {
                  setMoreOpen(false);
                  open();
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </View>
  );
}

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
