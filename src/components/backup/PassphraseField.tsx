import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Layout';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';

export function PassphraseField<Values extends FieldValues>(
  fieldProps: ComponentProps<typeof FormField<Values>>,
): ReactElement {
  const { t } = useTranslation('backup');
  const [isVisible, setIsVisible] = useState(false);
  const toggleLabel = t(isVisible ? 'passphrase.hide' : 'passphrase.show');
  return (
    <FormField
      {...fieldProps}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <Row style={{ marginVertical: -SPACING.sm }}>
          <TextButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel}: ${fieldProps.label}`}
            onPress={() => setIsVisible(!isVisible)}
          />
        </Row>
      }
    />
  );
}
