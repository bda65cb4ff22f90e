import type { ReactElement } from 'react';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckboxRow({
  label,
  description,
  checked,
  onChange,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={{ paddingVertical: SPACING.md }}
    >
      <Row gap="md" align="flex-start">
        <SelectionMark role="checkbox" checked={checked} />
        <Column grow>
          <AppText variant="bodyStrong">{label}</AppText>
          {description ? (
            <AppText variant="caption" color="onSurfaceMuted">
              {description}
            </AppText>
          ) : null}
        </Column>
      </Row>
    </Touchable>
  );
}
