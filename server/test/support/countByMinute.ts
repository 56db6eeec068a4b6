import type {Diary, Machine} from './randomHistory';

const MINUTE = 60_000;

export interface Asked {
  from: string;
  to: string;
  timeZone: string;
  now: number;
}

const sum = (numbers: number[]) => numbers.reduce((all, one) => all + one, 0);
const mean = (numbers: number[]) =>
  numbers[0] === undefined ? null : Math.round(sum(numbers) / numbers.length);
const stateAt = <T>(changes: [number, T][], time: number) =>
  changes.findLast(([at]) => at <= time)?.[1];

const days: Record<string, Map<number, string>> = {};

/** No zone in use here changes its day but on a quarter of an hour. */
function dayOf(time: number | string, timeZone: string) {
  const known = (days[timeZone] ??= new Map());
  const quarter = Math.floor((typeof time === 'string' ? Date.parse(time) : time) / (15 * MINUTE));
  if (!known.has(quarter)) {
    known.set(quarter, new Date(time).toLocaleDateString('sv', {timeZone}));
  }
  return known.get(quarter) as string;
}

/** Asks of every minute up to now what state one machine was in. */
function watch(machine: Machine, diaries: Diary[], {from, to, timeZone, now}: Asked) {
  const own = diaries.filter(({order}) => order.assetId === machine.id);
  const first = Math.min(now, ...own.map(({order}) => Date.parse(order.createdAt)));
  const within = (time: number) => dayOf(time, timeZone) >= from && dayOf(time, timeZone) <= to;
  const minutes: {month: string; phase: string}[] = [];
  const stops: {start: number; end: number}[] = [];
  for (let time = first; time <= now; time += MINUTE) {
    const statuses = own
      .filter(({order}) => order.status !== 'cancelled' || order.duplicateOfId)
      .filter(({downs}) => stateAt(downs, time))
      .map(diary => stateAt(diary.statuses, time));
    const phase = (['in_progress', 'on_hold', 'assigned', 'open'] as const).find(each =>
      statuses.includes(each),
    );
    if (phase) {
      const start = stops.at(-1)?.end === time ? stops.pop()!.start : time;
      stops.push({start, end: time + MINUTE});
    }
    if (phase && within(time) && time < now) {
      minutes.push({month: dayOf(time, timeZone).slice(0, 7), phase});
    }
  }
  return {
    machine,
    minutes,
    begun: stops.filter(({start}) => within(start)).length,
    ended: stops.filter(({end}) => end <= now && within(end - MINUTE)),
    touching: stops.filter(
      ({start, end}) => dayOf(start, timeZone) <= to && dayOf(end - MINUTE, timeZone) >= from,
    ),
  };
}

function minutesInService(watched: ReturnType<typeof watch>[], {from, to, timeZone, now}: Asked) {
  const predated = watched.some(({machine, touching}) =>
    touching.some(({start}) => start < Date.parse(machine.createdAt)),
  );
  let count = 0;
  for (let time = Date.parse(from) - 1440 * MINUTE; time < now; time += MINUTE) {
    const day = dayOf(time, timeZone);
    for (const {machine, touching} of day >= from && day <= to ? watched : []) {
      const gone =
        time >= (machine.archivedAt ?? Infinity) && touching.every(({end}) => end <= time);
      count += Number((predated || time >= Date.parse(machine.createdAt)) && !gone);
    }
  }
  return count;
}

const phasesOf = (minutes: {phase: string}[]) => ({
  minutes: minutes.length,
  repairMinutes: minutes.filter(({phase}) => phase === 'in_progress').length,
  holdMinutes: minutes.filter(({phase}) => phase === 'on_hold').length,
  waitingMinutes: minutes.filter(({phase}) => phase === 'open' || phase === 'assigned').length,
});

/** The report's figures, from diaries and with none of the product's code. */
export function countByMinute(machines: Machine[], allDiaries: Diary[], asked: Asked) {
  const {from, to, timeZone, now} = asked;
  const within = (time: number | string) =>
    dayOf(time, timeZone) >= from && dayOf(time, timeZone) <= to;
  const diaries = allDiaries.filter(({order}) => machines.some(({id}) => id === order.assetId));
  const orders = diaries.map(diary => diary.order);
  const raised = orders.filter(order => within(order.createdAt));
  const costs = diaries.flatMap(({order: {assetId}, costs: entries}) =>
    entries
      .filter(([at]) => within(at))
      .map(([at, cents]) => ({assetId, cents, day: dayOf(at, timeZone)})),
  );
  const costOf = (some: typeof costs) => sum(some.map(({cents}) => cents)) / 100;
  const due = orders.filter(order => order.source === 'preventive' && within(order.dueAt!));
  const active = orders.filter(({status}) => !['resolved', 'closed', 'cancelled'].includes(status));
  const watched = machines.map(machine => watch(machine, diaries, asked));
  const minutes = watched.flatMap(each => each.minutes);
  const stops = sum(watched.map(({begun}) => begun));
  const answers = raised.flatMap(order => order.answerSeconds ?? []);
  return {
    figures: {
      orderCount: raised.length,
      meanResolutionMinutes: mean(raised.flatMap(order => order.totals.resolutionMinutes ?? [])),
      answeredCalls: answers.length,
      meanAnswerSeconds: mean(answers),
      totalCost: costOf(costs),
      preventiveDue: due.length,
      preventiveOnTime: due.filter(order => order.resolvedAt && order.resolvedAt <= order.dueAt!)
        .length,
      preventiveCancelled: due.filter(order => order.status === 'cancelled').length,
      preventiveNotDueYet: due.filter(
        order => active.includes(order) && Date.parse(order.dueAt!) >= now,
      ).length,
      downtime: {
        ...phasesOf(minutes),
        stops,
        mttrMinutes: mean(
          watched.flatMap(({ended}) => ended.map(({start, end}) => (end - start) / MINUTE)),
        ),
        mtbfMinutes: stops
          ? Math.round((minutesInService(watched, asked) - minutes.length) / stops)
          : null,
      },
    },
    stopCount: sum(watched.map(({touching}) => touching.length)),
    raisedWith: (field: 'status' | 'priority' | 'assetId', value: string) =>
      raised.filter(order => order[field] === value).length,
    costOn: (id: string) => costOf(costs.filter(({assetId}) => assetId === id)),
    costIn: (month: string) => costOf(costs.filter(({day}) => day.startsWith(month))),
    downIn: (month: string) => phasesOf(minutes.filter(each => each.month === month)),
    lostBy(which: (machine: Machine) => boolean) {
      const some = watched.filter(({machine}) => which(machine));
      return {
        minutes: sum(some.map(each => each.minutes.length)),
        stops: sum(some.map(({begun}) => begun)),
      };
    },
    ages: active.map(
      order =>
        (Date.parse(dayOf(now, timeZone)) - Date.parse(dayOf(order.createdAt, timeZone))) /
        (1440 * MINUTE),
    ),
  };
}
