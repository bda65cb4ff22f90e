import { findAttachmentEvent, updateAttachment } from '@arzi/core/attachments/attachments';
import { MAX_ATTACHMENT_NAME_LENGTH } from '@arzi/core/attachments/attachmentSchema';
import { countCharacters } from '@arzi/core/cases/limits';
import { getTimeline } from '@arzi/core/cases/timeline';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { FormField } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { useAttachmentText } from '@/hooks/attachments/useAttachmentText';
import { areValuesEqual } from '@/hooks/forms/areValuesEqual';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCaseActions } from '@/hooks/useCase';

import type { AttachmentProps } from './AttachmentLoader';

export function AttachmentEditor({ record, attachment }: AttachmentProps): ReactElement {
  const { t } = useTranslation('attachments');
  const navigation = useAppNavigation();
  const { updateCase } = useCaseActions();
  const { describeEvent } = useAttachmentText(record);
  const defaultValues = {
    name: attachment.name,
    eventId: findAttachmentEvent(record, attachment)?.id ?? '',
  };
  const form = useEditorForm<typeof defaultValues>({
    defaultValues,
    validate: ({ name }) =>
      name.trim() && countCharacters(name) <= MAX_ATTACHMENT_NAME_LENGTH
        ? []
        : [['name', t('editor.invalidName', { limit: MAX_ATTACHMENT_NAME_LENGTH })]],
    draft: {
      formName: `attachment:${attachment.id}`,
      caseId: record.id,
      isSaved: ({ values }) =>
        areValuesEqual({ ...values, name: values.name.trim() }, defaultValues),
    },
  });
  const { field: eventField } = useController({ control: form.control, name: 'eventId' });
  return (
    <EditorScreen
      title={t('editor.header')}
      form={form}
      write={({ name, eventId }) =>
        updateCase(record.id, (latest) =>
          updateAttachment(latest, attachment.id, {
            name: name.trim(),
            eventId: eventId || undefined,
          }),
        )
      }
      onSaved={() => navigation.goBack()}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('editor.name')}
        hint={t('editor.nameHint')}
      />
      <SelectField
        label={t('editor.event')}
        options={[
          { value: '', label: t('wholeCase') },
          ...getTimeline(record).map((event) => ({ value: event.id, label: describeEvent(event) })),
        ]}
        value={eventField.value}
        onChange={eventField.onChange}
      />
    </EditorScreen>
  );
}
