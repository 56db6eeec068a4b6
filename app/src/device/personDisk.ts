import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {type Disk, diskNameOf, type DiskTexts} from './disks';

export const diskOf = (userId: string): Disk => createAsyncStorage(diskNameOf(userId));

export async function readWholeDisk(userId: string): Promise<DiskTexts> {
  const disk = diskOf(userId);
  return disk.getMany(await disk.getAllKeys());
}
