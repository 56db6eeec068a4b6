import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

export const PHONE = {width: 390, height: 844};

/** An element, worked with the browser's own pointer and keyboard. */
export interface Control {
  click(): Promise<void>;
  type(text: string): Promise<void>;
  /** For a file input. */
  attach(path: string): Promise<void>;
}

/** One browser with a fresh profile, at a phone's size. Scripts are sent to its page as text. */
export interface Driver {
  version: string;
  open(url: string): Promise<void>;
  reload(): Promise<void>;
  run<Args extends unknown[], Result>(
    script: (...args: Args) => Result,
    ...args: Args
  ): Promise<Result>;
  find<Arg>(script: (arg: Arg) => Element | null, arg: Arg): Promise<Control | null>;
  screenshot(): Promise<Uint8Array>;
  quit(): Promise<void>;
}

/** Starts a browser that sends every request, loopback's too, to the proxy on that port. */
export type Launch = (proxyPort: number) => Promise<Driver>;

export function onPath(program: string, debianPackage: string): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const path = folders.map(folder => join(folder, program)).find(existsSync);
  if (!path) {
    throw new Error(`${program} is not on PATH. On Debian: apt-get install ${debianPackage}`);
  }
  return path;
}
