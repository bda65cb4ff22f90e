import type { RouteTable } from '@/navigation/routeTable';

export type AttachmentsParamList = {
  Attachment: { caseId: string; attachmentId: string };
  AttachmentEditor: { caseId: string; attachmentId: string };
  CaseFile: { caseId: string };
};

export const ATTACHMENTS_ROUTES: RouteTable<AttachmentsParamList> = {
  Attachment: { path: 'case/:caseId/attachment/:attachmentId' },
  AttachmentEditor: { path: 'case/:caseId/attachment/:attachmentId/edit' },
  CaseFile: { path: 'case/:caseId/file' },
};
