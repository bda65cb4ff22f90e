import type { RefusalGround } from '@arzi/core/cases/refusalGrounds';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Layout';
import { OptionCard } from '@/components/ui/OptionCard';
import { useRefusalGroundText } from '@/hooks/appeals/useRefusalGroundText';

interface RefusalGroundOptionsProps<Ground> {
  options: readonly Ground[];
  grounds: Ground[];
  onChange: (grounds: Ground[]) => void;
}

/** Checkboxes, because a reply can cite several grounds against one question. */
export function RefusalGroundOptions<Ground extends RefusalGround>({
  options,
  grounds,
  onChange,
}: RefusalGroundOptionsProps<Ground>): ReactElement {
  const getGroundText = useRefusalGroundText();
  return (
    <Column gap="sm">
      {options.map((ground) => {
        const isChecked = grounds.includes(ground);
        return (
          <OptionCard
            key={ground}
            role="checkbox"
            {...getGroundText(ground)}
            checked={isChecked}
            onPress={() =>
              onChange(
                isChecked ? grounds.filter((other) => other !== ground) : [...grounds, ground],
              )
            }
          />
        );
      })}
    </Column>
  );
}
