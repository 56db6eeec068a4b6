import {phone, readFile} from '../hardware';

export const DocumentDirectoryPath = '/documents';

export const exists = async (path: string) => phone.files.has(path);

export async function mkdir() {}

export async function unlink(path: string) {
  readFile(path);
  phone.files.delete(path);
}

export async function moveFile(from: string, to: string) {
  phone.files.set(to, readFile(from));
  phone.files.delete(from);
}
