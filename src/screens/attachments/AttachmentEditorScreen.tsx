import type { ReactElement } from 'react';

import { AttachmentLoader } from '@/components/attachments/AttachmentLoader';
import { AttachmentEditor } from '@/components/attachments/AttachmentEditor';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function AttachmentEditorScreen(): ReactElement {
  return <AttachmentLoader {...useRouteParams<'AttachmentEditor'>()} Content={AttachmentEditor} />;
}
