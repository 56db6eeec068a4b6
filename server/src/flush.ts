import {open} from 'node:fs/promises';

/** Resolves once a file, written first if `bytes` are given, would survive a power cut. */
export async function flushFile(path: string, bytes?: Buffer): Promise<void> {
  await flush(path, bytes ? 'wx' : 'r+', bytes);
}

/** The same for the names in a folder. Windows cannot open one, and journals its entries anyway. */
export async function flushFolder(path: string): Promise<void> {
  if (process.platform !== 'win32') {
    await flush(path, 'r');
  }
}

async function flush(path: string, mode: string, bytes?: Buffer): Promise<void> {
  const file = await open(path, mode);
  try {
    if (bytes) {
      await file.writeFile(bytes);
    }
    await file.sync();
  } finally {
    await file.close();
  }
}
