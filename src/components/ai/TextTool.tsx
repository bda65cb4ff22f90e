import { type AiTextTool, MAX_AI_TEXT_LENGTH } from '@arzi/core/api/ai';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { LabeledField } from '@/components/ui/LabeledField';
import { LanguageSwitch } from '@/components/ui/LanguageSwitch';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useAiRequest } from '@/hooks/ai/useAiRequest';
import { useLengthValidator } from '@/hooks/ai/useLengthValidator';
import { useTargetLanguage } from '@/hooks/ai/useTargetLanguage';

import { ToolScreen } from './ToolScreen';

interface TextToolProps {
  tool: AiTextTool;
  initialText: string;
  onChangeText?: (text: string) => void;
  /** Shown above the field, to say where `initialText` comes from. */
  children?: ReactNode;
}

/** Sends exactly the text in its field, and only when the button is pressed. */
export function TextTool({
  tool,
  initialText,
  onChangeText,
  children,
}: TextToolProps): ReactElement {
  const { t } = useTranslation('ai');
  const validateLength = useLengthValidator(MAX_AI_TEXT_LENGTH);
  const { control, handleSubmit, getValues, reset } = useForm({
    defaultValues: { text: initialText },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'text',
    rules: { validate: (text) => (text.trim() ? validateLength(text) : t('input.required')) },
  });
  const [targetLanguage, setTargetLanguage] = useTargetLanguage(value);
  // Text that has been answered no longer counts as unsaved.
  const request = useAiRequest(tool, (error) => error ?? reset(getValues()));

  const submitText = handleSubmit(({ text }) => {
    Keyboard.dismiss();
    const language = tool === 'translate' ? targetLanguage : undefined;
    request.sendInput({ data: { text: text.trim() }, language });
  });

  return (
    <ToolScreen
      request={request}
      footer={
        <Button
          grow
          variant={request.result && !fieldState.isDirty ? 'outlined' : 'filled'}
          icon="sparkles-outline"
          label={t(`tool.${tool}.submit`)}
          disabled={!!request.blocker}
          onPress={() => void submitText()}
        />
      }
    >
      {children}
      {tool === 'translate' && (
        <FieldFrame label={t('tool.translate.target')}>
          <LanguageSwitch
            label={t('tool.translate.target')}
            value={targetLanguage}
            onChange={setTargetLanguage}
          />
        </FieldFrame>
      )}
      <LabeledField
        ref={ref}
        multiline
        label={t(`tool.${tool}.label`)}
        placeholder={t(`tool.${tool}.placeholder`)}
        characterLimit={MAX_AI_TEXT_LENGTH}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        readOnly={request.isPending}
        error={validateLength(value) ?? fieldState.error?.message}
        style={{ minHeight: 200, maxHeight: 280 }}
      />
      <UnsavedChangesGuard hasUnsavedChanges={fieldState.isDirty && value.trim() !== ''} />
    </ToolScreen>
  );
}
