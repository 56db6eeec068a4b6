import {isFinal, STATUSES} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {NoRequests} from '@/components/plant/NoRequests';
import {Button} from '@/components/ui/Buttons';
import {ScanLine} from '@/components/ui/icons';
import {Hero} from '@/components/ui/Hero';
import {useOrderList} from '@/data/orderHooks';
import {HeroWords} from './HeroWords';
import {HOME_PAGE_SIZE, ListedSection} from './OrdersSection';
import {SyncPanel} from './SyncPanel';
import {useOwnRequests} from './useOwnRequests';

const FINISHED_SHOWN = 5;

export function RequesterHome(): ReactElement {
  const navigation = useNavigation();
  // Finished requests come last, so that they never push one that needs an answer out of sight.
  const live = useOwnRequests();
  const finished = useOrderList({status: STATUSES.filter(isFinal)}, FINISHED_SHOWN);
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
            icon={ScanLine}
            onPress={() => navigation.navigate('Scan', {use: 'request'})}
          />
        </HeroWords>
      </Hero>
      <SyncPanel />
      <ListedSection
        title="My requests"
        filter={{}}
        list={{
          ...live,
          orders: [...live.orders, ...finished.orders.slice(0, FINISHED_SHOWN)],
          loading: live.loading || finished.loading,
        }}
        most={HOME_PAGE_SIZE}
        empty={<NoRequests />}
      />
    </>
  );
}
