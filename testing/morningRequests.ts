import type {Order} from '@mmt/domain';
import type {TestPlant} from './testPlant';

export interface Morning {
  declines: number[];
  duplicates: [number: number, original: number][];
  shares: {name: string; numbers: number[]}[];
  /** The orders as the server has them, oldest first. */
  outcome(): Promise<Order[]>;
  /** What they hold once all is decided. */
  expected: object[];
}

/** Fifteen new requests, and what a manager is to make of them, from the newest down. */
export async function morningRequests(plant: TestPlant): Promise<Morning> {
  const {manager} = plant;
  const crew = [
    plant.technician,
    await plant.addPerson('technician'),
    await plant.addPerson('technician'),
  ];
  const duplicates = new Map([
    [13, 2],
    [12, 2],
    [11, 5],
    [10, 8],
  ]);
  const orders: Order[] = [];
  const expected: object[] = [];
  for (let number = 1; number <= 15; number++) {
    const original = orders[(duplicates.get(number) ?? 0) - 1];
    const asset = {name: `Machine ${number}`, tag: `M-${number}`, location: 'Hall B'};
    const assetId = original?.assetId ?? (await manager.post('/assets', asset)).id;
    orders.push(await plant.raise({assetId, machineDown: number === 13 || number === 15}));
    const assignee = crew[Math.floor((number - 1) / 3)];
    expected.push(
      assignee
        ? {status: 'assigned', assigneeIds: [assignee.id], machineDown: number === 2}
        : {
            status: 'cancelled',
            ...(original ? {duplicateOfId: original.id} : {events: [{}, {note: 'No fault found'}]}),
          },
    );
  }
  return {
    declines: [15, 14],
    duplicates: [...duplicates],
    shares: crew
      .map(({name}, place) => ({name, numbers: [3, 2, 1].map(step => 3 * place + step)}))
      .reverse(),
    outcome: () => manager.all('/workorders?sort=oldest&full=true'),
    expected,
  };
}
