import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {InstallHint} from '@/components/plant/InstallHint';
import {useSyncNews} from '@/components/plant/SyncStrip';
import {GlassPanel} from '@/components/ui/Glass';
import {IconTile} from '@/components/ui/AppIcon';
import {OptionRow} from '@/components/ui/OptionRow';

/** Home's fuller form of the strip that other screens show. */
export function SyncPanel(): ReactElement | null {
  const navigation = useNavigation();
  const news = useSyncNews();
  return news ? (
    <>
      <GlassPanel>
        <OptionRow
          flush
          label={news.title}
          detail={news.message}
          leading={<IconTile shape={news.icon} tone={news.tone} />}
          onPress={() => navigation.navigate('Sync')}
        />
      </GlassPanel>
      <InstallHint />
    </>
  ) : null;
}
