import {latestDraft, type RequestDraft} from '@/data/requestDrafts';

export const draftFor = latestDraft as (
  state: Parameters<typeof latestDraft>[0],
) => RequestDraft | undefined;
