import type {Attachment} from '@mmt/domain';

export const photoUrl = (address: string, photo: Attachment, whole: boolean): string =>
  `${address}/workorders/${photo.workOrderId}/attachments/${photo.id}${whole ? '' : '?size=thumb'}`;
