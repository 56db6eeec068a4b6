import {diskOf, type DiskTexts} from './disks';

export async function readWholeDisk(userId: string): Promise<DiskTexts> {
  const disk = diskOf(userId);
  return disk.getMany(await disk.getAllKeys());
}
