export type PhotoRef = {id: string} & ({workOrderId: string} | {lateEntryId: string});

export function photoUrl(address: string, photo: PhotoRef, whole: boolean): string {
  const owner =
    'lateEntryId' in photo
      ? `late-entries/${photo.lateEntryId}`
      : `workorders/${photo.workOrderId}`;
  return `${address}/${owner}/attachments/${photo.id}${whole ? '' : '?size=thumb'}`;
}
