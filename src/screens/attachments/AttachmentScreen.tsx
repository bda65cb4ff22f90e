import type { ReactElement } from 'react';

import { AttachmentLoader } from '@/components/attachments/AttachmentLoader';
import { AttachmentViewer } from '@/components/attachments/AttachmentViewer';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function AttachmentScreen(): ReactElement {
  return <AttachmentLoader {...useRouteParams<'Attachment'>()} Content={AttachmentViewer} />;
}
