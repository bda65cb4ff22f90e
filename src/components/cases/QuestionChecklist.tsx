import type { NumberedQuestion } from '@arzi/core/cases/caseFacts';
import type { ReactElement } from 'react';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { RowGroup } from '@/components/ui/SurfaceCard';

interface QuestionChecklistProps extends FieldProps {
  questions: readonly NumberedQuestion[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function QuestionChecklist({
  questions,
  selectedIds,
  onChange,
  ...frameProps
}: QuestionChecklistProps): ReactElement | null {
  if (questions.length === 0) return null;
  return (
    <FieldFrame {...frameProps}>
      <RowGroup>
        {questions.map(({ id, number, text }) => (
          <CheckboxRow
            key={id}
            label={`${number}. ${text}`}
            checked={selectedIds.includes(id)}
            onChange={(checked) =>
              onChange(
                checked
                  ? [...selectedIds, id]
                  : selectedIds.filter((selectedId) => selectedId !== id),
              )
            }
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
