import {AliasNode, type OperationNode, RawNode, SelectQueryNode} from 'kysely';

/** Stands before a raw subquery that reads only what belongs to no organization. */
export const UNOWNED_SQL = '/* unowned */';

/** Stands for a subquery, which is scoped or checked on its own. */
const SUBQUERY = '§';

const SOURCES =
  /\b(?<!distinct\s+)(?:from|join|table|into|update)\b(.*?)(?=\b(?:where|group|order|limit|union|join)\b|$)/gis;
const INNERMOST = /\(([^()]*)\)/;

function textOf(node: OperationNode | undefined): string {
  if (node && RawNode.is(node)) {
    const text = node.sqlFragments
      .map((part, place) => part + textOf(node.parameters[place]))
      .join('');
    return text.startsWith(`${UNOWNED_SQL}(`) ? SUBQUERY : text;
  }
  if (node && AliasNode.is(node)) {
    return textOf(node.node);
  }
  return !node ? '' : SelectQueryNode.is(node) ? SUBQUERY : '?';
}

/** Whether raw SQL names a table by itself, and not only subqueries and the given CTEs. */
export function readsTables(node: RawNode, ctes: readonly string[]): boolean {
  const levels: string[] = [];
  let text = textOf(node);
  while (INNERMOST.test(text)) {
    text = text.replace(INNERMOST, (_all, inner: string) => {
      levels.push(inner);
      return /^\s*(select\b|§\s*(union\b|$))/i.test(inner) ? ` ${SUBQUERY} ` : ' ? ';
    });
  }
  return [...levels, text]
    .flatMap(level => [...level.matchAll(SOURCES)])
    .flatMap(([, sources = '']) => sources.split(','))
    .some(source => ![SUBQUERY, ...ctes].includes(/[^\s"]+/.exec(source)?.[0] ?? ''));
}
