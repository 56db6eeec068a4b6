import type {Convention, ImportKind, RowOutcome} from '@mmt/domain';
import {dateText, noonOn} from '@/format/dates';
import {fieldText} from '@/format/numbers';
import type {Tone} from '@/theme/tokens';

export const KIND_WORDS: Record<ImportKind, {name: string; hint: string}> = {
  assets: {
    name: 'Assets',
    hint: 'A tag that you already have changes that machine. A row with no tag gets one.',
  },
  parts: {name: 'Parts', hint: 'A part number that you already have changes that part.'},
  users: {
    name: 'Users',
    hint: 'Each new address is mailed an invite once you apply. A row with none adds a person without e-mail.',
  },
  plans: {
    name: 'Plans',
    hint: 'Each row names its machine by tag or name, so import the assets first.',
  },
  orders: {
    name: 'Past work orders',
    hint: 'Each finished job becomes a Closed order, which cannot be deleted, and no one is notified. They are numbered after the orders that you have. Import the assets first.',
  },
};

export const OUTCOME_LOOKS: Record<RowOutcome, {label: string; tone: Tone}> = {
  create: {label: 'New', tone: 'green'},
  update: {label: 'Changed', tone: 'blue'},
  same: {label: 'The same', tone: 'grey'},
  problem: {label: 'Problems', tone: 'red'},
};

export const CONVENTION_NAMES: Record<Convention, string> = {
  dayFirst: 'Day first: 31/12/2026',
  monthFirst: 'Month first: 12/31/2026',
  decimalPoint: 'Decimal point: 1,234.50',
  decimalComma: 'Decimal comma: 1.234,50',
};

export const ENCODING_NAMES: Record<string, string> = {
  'utf-8': 'Unicode (UTF-8)',
  'utf-16': 'Unicode (UTF-16)',
  'windows-1252': 'Western (Windows)',
  macintosh: 'Western (Mac)',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-874': 'Thai',
  gb18030: 'Chinese, simplified',
  big5: 'Chinese, traditional',
  cp932: 'Japanese',
  cp949: 'Korean',
};

/** A value as the import has read it. A time is already on the plant's clock. */
export function cellText(value: string | number, type?: string): string {
  if (type === 'date') {
    const [day = '', time] = String(value).split(' ');
    return `${dateText(noonOn(day))}${time && time !== '00:00:00' ? `, ${time.slice(0, 5)}` : ''}`;
  }
  return type === 'number' ? fieldText(Number(value)) : String(value);
}
