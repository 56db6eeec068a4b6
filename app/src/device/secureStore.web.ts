// A browser has no keychain. The content security policy keeps other scripts away from this.
const KEY = 'machine-maintenance.signin';

export const readSecret = async (): Promise<string | null> => localStorage.getItem(KEY);

export async function writeSecret(secret: string | null): Promise<void> {
  if (secret === null) {
    localStorage.removeItem(KEY);
  } else {
    localStorage.setItem(KEY, secret);
  }
}
