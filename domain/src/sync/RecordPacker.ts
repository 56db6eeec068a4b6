/** A new value in a list of one, or a patch for each key that differs. */
type Patch = [value: unknown] | {[key: string]: Patch};

type Tree = Record<string, unknown>;

interface Identified {
  id: string;
}

/** A record, or how it differs from when it last went over the same socket. */
export type Packed = Identified | (Identified & {patch: Patch});

const REMEMBERED = 20;

const isTree = (value: unknown): value is Tree => typeof value === 'object' && value !== null;

function patchBetween(before: unknown, after: unknown): Patch | undefined {
  if (before === after) {
    return undefined;
  }
  if (
    !isTree(before) ||
    !isTree(after) ||
    Array.isArray(before) !== Array.isArray(after) ||
    Object.keys(before).some(key => after[key] === undefined && before[key] !== undefined)
  ) {
    return [after];
  }
  let patches: Record<string, Patch> | undefined;
  for (const key of Object.keys(after)) {
    const patch = patchBetween(before[key], after[key]);
    if (patch) {
      (patches ??= {})[key] = patch;
    }
  }
  return patches;
}

function patched(before: unknown, patch: Patch): unknown {
  if (Array.isArray(patch)) {
    return patch[0];
  }
  const after = Object.assign(Array.isArray(before) ? [] : {}, before) as Tree;
  Object.entries(patch).forEach(([key, inner]) => (after[key] = patched(after[key], inner)));
  return after;
}

/**
 * Keeps a long order from being sent whole for each tick. Each end of a socket has one of these, and
 * so both remember the same few records.
 */
export class RecordPacker {
  private readonly recent = new Map<string, Identified>();

  pack(record: Identified): Packed {
    const before = this.recent.get(record.id);
    this.remember(record);
    return before ? {id: record.id, patch: patchBetween(before, record) ?? {}} : record;
  }

  unpack<Item extends Identified>(packed: Packed): Item {
    const record = 'patch' in packed ? patched(this.recent.get(packed.id), packed.patch) : packed;
    this.remember(record as Item);
    return record as Item;
  }

  private remember(record: Identified): void {
    this.recent.delete(record.id);
    this.recent.set(record.id, record);
    if (this.recent.size > REMEMBERED) {
      const [oldest = ''] = this.recent.keys();
      this.recent.delete(oldest);
    }
  }
}
