import {type AccountWrite, lockOrg, orgContext, type OrgWrite} from '@/db/orgContext';

/** Lets a write to accounts take its turn in one organization too, in the same transaction. */
export async function enterOrg(write: AccountWrite, orgId: string): Promise<OrgWrite> {
  const facts = await lockOrg(write.db, orgId);
  return {...write, ...facts, ...orgContext(write.db, facts)};
}
