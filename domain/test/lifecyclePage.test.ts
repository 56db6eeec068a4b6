import {readFileSync, writeFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {LIFECYCLE, LIMITS, type Need, STANDING_NAMES, STATUS_NAMES, STATUSES} from '../src';

const PAGE = new URL('../../docs/lifecycle.md', import.meta.url);
const GENERATED = /(?<=<!-- prettier-ignore-start -->\n)[\s\S]*(?=<!-- prettier-ignore-end -->)/;

const NEEDS: Record<Need, string> = {
  assignee: 'at least one assignee',
  note: 'a note',
  resolutionNote: `a note of ${LIMITS.resolutionNoteMin} characters or more`,
  workLog: 'a work log by anyone',
  scan: 'a scan, where the plant requires one',
  checklist: 'the checklist, where the plant requires it',
};

function diagramAndTable() {
  const steps = Object.values(LIFECYCLE);
  const final = STATUSES.filter(status => !steps.some(({from}) => from.includes(status)));
  const row = (...cells: string[]) => `| ${cells.join(' | ')} |`;
  return [
    '```mermaid',
    'stateDiagram-v2',
    ...STATUSES.map(status => `  ${status}: ${STATUS_NAMES[status]}`),
    '  [*] --> open',
    ...steps.flatMap(({from, to, label}) => from.map(status => `  ${status} --> ${to}: ${label}`)),
    ...final.map(status => `  ${status} --> [*]`),
    '```',
    '',
    row('Action', 'From', 'To', 'Who', 'Needs'),
    row(...Array(5).fill('---')),
    ...steps.map(({label, from, to, who, needs}) =>
      row(
        label,
        from.map(status => STATUS_NAMES[status]).join(', '),
        STATUS_NAMES[to],
        who.map(standing => STANDING_NAMES[standing]).join(', '),
        needs.map(need => NEEDS[need]).join('; '),
      ),
    ),
    '',
  ].join('\n');
}

test('the manual shows the present lifecycle (UPDATE_DOCS=1 rewrites it)', () => {
  if (process.env.UPDATE_DOCS) {
    writeFileSync(PAGE, readFileSync(PAGE, 'utf8').replace(GENERATED, diagramAndTable()));
  }
  expect(GENERATED.exec(readFileSync(PAGE, 'utf8'))?.[0]).toBe(diagramAndTable());
});
