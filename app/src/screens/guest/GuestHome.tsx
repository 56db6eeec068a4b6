import {useIsFocused, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {MachineWarning} from '@/components/plant/machine/MachineWarning';
import {OrderStack} from '@/components/plant/OrderStack';
import {PlantPage} from '@/components/plant/PlantPage';
import {AppText} from '@/components/ui/AppText';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {Hero} from '@/components/ui/Hero';
import {Plus} from '@/components/ui/icons';
import {Nothing} from '@/components/ui/lazyComponent';
import {Section} from '@/components/ui/Section';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {useCopy} from '@/data/copyHooks';
import {useOrderList} from '@/data/orderHooks';
import {useMe, useOrganization, useSignOut, useSyncNow} from '@/data/sessionHooks';
import {assetLine} from '@/format/words';
import {HeroWords} from '@/screens/home/components/HeroWords';

const REQUESTS_SHOWN = 50;

function MachinesAndRequests(): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const {name, phone} = useOrganization();
  const {items, loading, error} = useCopy('assets');
  const machines = items.filter(asset => asset.status !== 'archived');
  const requests = useOrderList({}, REQUESTS_SHOWN);
  const syncNow = useSyncNow();
  const signOut = useSignOut();
  const [leaving, setLeaving] = useState(false);
  return (
    <PlantPage
      narrow
      title={name}
      subtitle={me.named ? `${me.name}, as a guest` : undefined}
      onRefresh={syncNow}
    >
      {machines.map(asset => (
        <MachineWarning key={asset.id} assetId={asset.id} machineName={asset.name} />
      ))}
      <Section title="My requests">
        <OrderStack
          list={requests}
          most={REQUESTS_SHOWN}
          // This keeps them cards, since the page is too narrow for a table.
          footerOf={Nothing}
          empty={
            <AppText quiet>What you report shows here. Scan the poster again to come back.</AppText>
          }
        />
      </Section>
      {machines.map(asset => (
        <Hero key={asset.id}>
          <HeroWords title={asset.name} message={assetLine(asset)}>
            <Button
              large
              grow
              look="white"
              icon={Plus}
              label="Report a problem"
              aria-label={`Report a problem on ${asset.name}`}
              onPress={() => navigation.navigate('NewRequest', {assetId: asset.id})}
            />
          </HeroWords>
        </Hero>
      ))}
      {machines.length === 0 && !loading && !error && (
        <Banner
          tone="amber"
          title="Your poster no longer works"
          message={`To report a problem, scan a new one or ${phone ? `ring ${phone}` : 'tell a supervisor'}.`}
        />
      )}
      <Button
        look="link"
        label="Sign in with an account"
        onPress={() => (requests.orders.length > 0 ? setLeaving(true) : signOut())}
      />
      {leaving && (
        <ConfirmSheet
          title="Stop being a guest?"
          message="Maintenance keeps your requests, but you can no longer follow them."
          onClose={() => setLeaving(false)}
          confirm={{label: 'Sign in', look: 'danger', onPress: signOut}}
        />
      )}
    </PlantPage>
  );
}

/** A poster opens the form on top of this, which is drawn only once it shows so as not to delay it. */
export function GuestHome(): ReactElement | null {
  return useIsFocused() ? <MachinesAndRequests /> : null;
}
