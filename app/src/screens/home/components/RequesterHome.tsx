import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {NoRequests} from '../../../components/plant/NoRequests';
import {Button} from '../../../components/ui/Buttons';
import {ScanLine} from '../../../components/ui/glyphs';
import {Hero} from '../../../components/ui/Hero';
import {HeroWords} from './HeroWords';
import {OrdersSection} from './OrdersSection';
import {SyncPanel} from './SyncPanel';

export function RequesterHome(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Hero>
        <HeroWords
          title="Something wrong with a machine?"
          message="Scan its tag and tell maintenance. It works without Wi-Fi too."
        >
          <Button
            large
            grow
            look="white"
            label="Scan a machine"
            glyph={ScanLine}
            onPress={() => navigation.navigate('Scan', {use: 'request'})}
          />
        </HeroWords>
      </Hero>
      <SyncPanel />
      <OrdersSection title="My requests" filter={{}} most={10} empty={<NoRequests />} />
    </>
  );
}
