import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../components/ui/Buttons';
import {Column, Row} from '../components/ui/Flex';
import {Glyph, GlyphTile} from '../components/ui/Glyph';
import {Plus, Wrench} from '../components/ui/glyphs';
import {Avatar} from '../components/ui/Pill';
import {Tap} from '../components/ui/Tap';
import {Txt} from '../components/ui/Txt';
import {useMe, useOrganization} from '../data/workspaceHooks';
import {capitalized} from '../format/words';
import {colors, radii, sizes, space} from '../theme/tokens';
import {useMenu} from './menuEntries';

export function Sidebar({current}: {current: string}): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const organization = useOrganization();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sidebar, {paddingTop: top, paddingBottom: bottom}]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap="md">
          <GlyphTile shape={Wrench} />
          <Column gap="none" fill>
            <Txt kind="strong" numberOfLines={2}>
              {organization.name}
            </Txt>
            <Txt kind="meta" quiet>
              Maintenance
            </Txt>
          </Column>
        </Row>
        <Button
          label="Raise a request"
          glyph={Plus}
          onPress={() => navigation.navigate('NewRequest', undefined, {pop: true})}
        />
        <Column gap="xs" style={styles.menu}>
          {useMenu().map(({name, label, glyph, open}) => {
            const on = name === current;
            const color = on ? colors.primary : colors.secondary;
            return (
              <Tap
                key={name}
                {...{'aria-current': on && 'page'}}
                onPress={open}
                style={[styles.entry, on && styles.entryOn]}
              >
                <Glyph shape={glyph} size={22} color={color} />
                <Txt color={color}>{label}</Txt>
              </Tap>
            );
          })}
        </Column>
        <Row gap="md">
          <Avatar name={me.name} />
          <Column gap="none" fill>
            <Txt kind="small" numberOfLines={1}>
              {me.name}
            </Txt>
            <Txt kind="meta" quiet>
              {capitalized(me.role)}
            </Txt>
          </Column>
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: sizes.sidebar,
    backgroundColor: colors.white,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
  },
  content: {flexGrow: 1, gap: space.xl, paddingHorizontal: space.lg, paddingVertical: space.xxl},
  menu: {flexGrow: 1},
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
  },
  entryOn: {backgroundColor: colors.tint},
});
