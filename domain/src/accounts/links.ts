import * as z from 'zod';
import {textField} from '../fields';
import {LIMITS} from '../limits';

export const linkInput = z.object({key: textField('The key', 0, 200)});

export const guestInput = linkInput.extend({name: textField('Name', 1, LIMITS.name)});

export const linkSchema = z.object({key: z.string(), url: z.string()});
export type Link = z.infer<typeof linkSchema>;

export const signInLinkSchema = linkSchema.extend({expiresAt: z.iso.datetime()});
export type SignInLink = z.infer<typeof signInLinkSchema>;
