import type { CaseDocument } from '@arzi/core/caseFile/documents';
import { useTranslation } from 'react-i18next';

export function useDocumentText(): (caseDocument: CaseDocument) => {
  title: string;
  caption: string;
} {
  const { t } = useTranslation(['caseFile', 'letters']);
  return (caseDocument) => {
    if (caseDocument.type === 'attachment') {
      const { name, kind } = caseDocument.attachment;
      return { title: name, caption: t(`document.${kind}`) };
    }
    const { kind, isFiledCopy, event } = caseDocument;
    const status = isFiledCopy ? 'filedCopy' : event ? 'rebuilt' : 'draft';
    return { title: t(`letters:kind.${kind}.name`), caption: t(`document.${status}`) };
  };
}
