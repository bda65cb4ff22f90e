import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { runAfterOverlayCloses } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorScope, ErrorText } from '@/components/ui/ErrorText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import type { EditorForm } from '@/hooks/forms/useEditorForm';
import { useErrorScroll } from '@/hooks/useErrorScroll';

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  caption?: string;
  trailing?: ReactNode;
  form: EditorForm<Values>;
  saveLabel?: string;
  /** When given, saving asks this first. */
  confirmation?: Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm' | 'onClose'>;
  write: (values: Values) => Promise<void>;
  onSaved: () => void;
  children: ReactNode;
}

/** The frame of a form with a Save button: it reveals the first error and guards unsaved text. */
export function EditorScreen<Values extends FieldValues>({
  form,
  saveLabel,
  confirmation,
  write,
  onSaved,
  children,
  ...headerProps
}: EditorScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { scrollRef, scopeProps, scrollToFirstError } = useErrorScroll();
  const [isConfirming, setIsConfirming] = useState(false);

  async function saveForm(): Promise<void> {
    if (await form.submit(write)) onSaved();
    else scrollToFirstError();
  }

  return (
    <Screen
      {...headerProps}
      scrollRef={scrollRef}
      footer={
        <Column grow gap="sm">
          <ErrorText message={form.saveError} />
          <Button
            label={saveLabel ?? t('action.save')}
            busy={form.isSubmitting}
            onPress={() => (confirmation ? setIsConfirming(true) : void saveForm())}
          />
        </Column>
      }
    >
      {form.isRestored && (
        <InlineNotice
          message={t('unsaved.restored')}
          actions={[{ label: t('unsaved.startAgain'), onPress: form.discardChanges }]}
        />
      )}
      <ErrorScope {...scopeProps}>{children}</ErrorScope>
      <UnsavedChangesGuard
        hasUnsavedChanges={form.isDirty}
        canLeave={form.isSaved}
        onDiscard={form.discardChanges}
      />
      {isConfirming && confirmation && (
        <ConfirmDialog
          {...confirmation}
          onClose={() => setIsConfirming(false)}
          onConfirm={() => runAfterOverlayCloses(() => void saveForm())}
        />
      )}
    </Screen>
  );
}
