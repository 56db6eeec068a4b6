import {planSearch} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {ImportExport} from '@/components/plant/ImportExport';
import {PlantPage} from '@/components/plant/PlantPage';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {Chip} from '@/components/ui/Chips';
import {Row} from '@/components/ui/Flex';
import {CalendarClock, TriangleAlert} from '@/components/ui/icons';
import {PagedList} from '@/components/ui/PagedList';
import {SearchField} from '@/components/ui/InputField';
import {Caption} from '@/components/ui/AppText';
import {useSearch} from '@/data/useSearch';
import {counted} from '@/format/words';
import {PLAN_COLUMNS, PlanTile} from './components/PlanRows';
import {usePlans} from '@/data/planHooks';

export function PlanListScreen(): ReactElement {
  const navigation = useNavigation();
  const {plans, ...progress} = usePlans();
  const [search, setSearch] = useState('');
  const [strandedWanted, setStrandedWanted] = useState(false);
  const stranded = plans.filter(plan => plan.stranded).length;
  const onlyStranded = strandedWanted && stranded > 0;
  const found = useSearch(planSearch, plans, search);
  const shown = onlyStranded ? found.filter(plan => plan.stranded) : found;
  const add = (): void => navigation.navigate('PlanForm');

  return (
    <PlantPage
      needsConnection
      title="Preventive plans"
      scroll={false}
      actions={
        <ImportExport kind="plans" filters={{q: search, stranded: onlyStranded || undefined}} />
      }
      addInHeader
      add={{label: 'Add plan', onPress: add}}
    >
      <Row>
        <SearchField
          label="Search plan, machine or technician"
          value={search}
          onChange={setSearch}
        />
      </Row>
      {stranded > 0 && (
        <Row>
          <Chip
            label={`${counted(stranded, 'plan')} to reassign`}
            icon={TriangleAlert}
            checked={onlyStranded}
            onPress={() => setStrandedWanted(!onlyStranded)}
          />
        </Row>
      )}
      {shown.length > 0 && <Caption>{counted(shown.length, 'plan')} · Soonest first</Caption>}
      <PagedList
        {...progress}
        items={shown}
        card={plan => <PlanTile plan={plan} />}
        table={{
          columns: PLAN_COLUMNS,
          onOpen: ({id}) => navigation.navigate('Plan', {id}),
          rowTestID: 'plan-row',
        }}
        onClearFilters={search ? () => setSearch('') : undefined}
        empty={
          <EmptyView
            icon={CalendarClock}
            title="No plans yet"
            message="A plan raises a work order for a machine every so many days, months or running hours."
          >
            <Button look="tinted" label="Add a plan" onPress={add} />
          </EmptyView>
        }
      />
    </PlantPage>
  );
}
