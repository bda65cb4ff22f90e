import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { TEXT_SIZES, type TextSize } from '@/stores/readingStore';

interface TextSizeButtonProps {
  value: TextSize;
  onChange: (textSize: TextSize) => void;
}

export function TextSizeButton(props: TextSizeButtonProps): ReactElement {
  const { t } = useTranslation('learning');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="text-outline" label={t('book.textSize')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SelectSheet
          {...props}
          title={t('book.textSize')}
          options={TEXT_SIZES.map((value) => ({ value, label: t(`book.size.${value}`) }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
