import * as z from 'zod';
import type {Asset} from '../assets/schemas';
import {idField} from '../fields';
import {linkSchema} from './links';
import type {SignedIn} from './schemas';

/** What one guest, and all the guests of one poster together, may send in an hour. */
export const GUEST_LIMITS = {
  requests: {guest: 10, poster: 30},
  photos: {guest: 25, poster: 75},
  changes: {guest: 60, poster: 180},
} as const;

export const NEW_GUESTS_AN_HOUR = 120;

const POSTERS_AT_ONCE = 500;

export const posterSchema = linkSchema.extend({assetId: z.string()});
export type Poster = z.infer<typeof posterSchema>;

export const postersInput = z.object({
  assetIds: z
    .array(idField, 'Choose the machines.')
    .min(1, 'Choose at least one machine.')
    .max(POSTERS_AT_ONCE, `Make at most ${POSTERS_AT_ONCE} posters at once.`),
});

export interface GuestSignedIn extends SignedIn {
  asset: Asset;
  following: boolean;
}
