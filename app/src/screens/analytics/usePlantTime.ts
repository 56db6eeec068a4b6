import {isTimeZone} from '@mmt/domain';
import {useMemo} from 'react';
import {useOrganization} from '@/data/sessionHooks';

/** Writes a time in full, on the plant's clocks, since a report's days are the plant's. */
export function usePlantTime(): (at: string) => string {
  const {timeZone} = useOrganization();
  return useMemo(() => {
    const format = new Intl.DateTimeFormat(undefined, {
      timeZone: isTimeZone(timeZone) ? timeZone : undefined,
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
    });
    return at => format.format(new Date(at));
  }, [timeZone]);
}
