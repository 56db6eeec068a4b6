import type {Plan} from '@mmt/domain';
import {dateText} from '@/format/dates';
import {meterText} from '@/format/numbers';
import {counted} from '@/format/words';

export const intervalText = ({intervalDays, intervalHours}: Plan): string =>
  intervalDays === 1
    ? 'Every day'
    : `Every ${intervalDays === null ? meterText(intervalHours) : counted(intervalDays, 'day')}`;

export const nextDueText = ({nextDueAt, nextDueHours}: Plan): string =>
  nextDueAt ? dateText(nextDueAt) : `At ${meterText(nextDueHours)}`;
