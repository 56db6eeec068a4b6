import type {Attachment} from '@mmt/domain';

export const photoUrl = (
  address: string,
  photo: Pick<Attachment, 'id' | 'workOrderId'>,
  whole: boolean,
): string =>
  `${address}/workorders/${photo.workOrderId}/attachments/${photo.id}${whole ? '' : '?size=thumb'}`;
