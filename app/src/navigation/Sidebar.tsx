import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {AppIcon, IconTile} from '@/components/ui/AppIcon';
import {Plus, Wrench} from '@/components/ui/icons';
import {Avatar} from '@/components/ui/Pill';
import {Touchable} from '@/components/ui/Touchable';
import {AppText} from '@/components/ui/AppText';
import {useMe, useOrganization} from '@/data/sessionHooks';
import {capitalized} from '@/format/words';
import {colors, radii, sizes, space} from '@/theme/tokens';
import {useMenu} from './menuEntries';

export const Sidebar = memo(({current}: {current: string}): ReactElement => {
  const navigation = useNavigation();
  const me = useMe();
  const organization = useOrganization();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sidebar, {paddingTop: top, paddingBottom: bottom}]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap="md">
          <IconTile shape={Wrench} />
          <Column gap="none" fill>
            <AppText kind="strong" numberOfLines={2}>
              {organization.name}
            </AppText>
            <AppText kind="meta" quiet>
              Maintenance
            </AppText>
          </Column>
        </Row>
        <Button
          label="Raise a request"
          icon={Plus}
          onPress={() => navigation.navigate('NewRequest', undefined, {pop: true})}
        />
        <Column gap="xs" style={styles.menu}>
          {useMenu().map(({name, label, icon, open}) => {
            const on = name === current;
            const color = on ? colors.primary : colors.secondary;
            return (
              <Touchable
                key={name}
                {...{'aria-current': on && 'page'}}
                onPress={open}
                style={[styles.entry, on && styles.entryOn]}
              >
                <AppIcon shape={icon} size={22} color={color} />
                <AppText color={color}>{label}</AppText>
              </Touchable>
            );
          })}
        </Column>
        <Row gap="md">
          <Avatar name={me.name} />
          <Column gap="none" fill>
            <AppText kind="small" numberOfLines={1}>
              {me.name}
            </AppText>
            <AppText kind="meta" quiet>
              {capitalized(me.role)}
            </AppText>
          </Column>
        </Row>
      </ScrollView>
    </View>
  );
});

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
