import {GUEST_LIMITS} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Banner} from '@/components/ui/Banner';

export function PosterTerms(): ReactElement {
  const {guest, poster} = GUEST_LIMITS.requests;
  return (
    <Banner
      tone="blue"
      title="Anyone who scans a poster can report its machine"
      message={`They need no app and no account, and see only that machine and their own requests. A poster takes ${poster} requests an hour, ${guest} from one guest, until you revoke it on the machine’s Poster page.`}
    />
  );
}
