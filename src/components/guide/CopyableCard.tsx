import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider, Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { useCopyText } from '@/hooks/useCopyText';

interface CopyableCardProps {
  /** What the card's button copies. */
  text: string;
  copyLabel?: string;
  children: ReactNode;
}

export function CopyableCard({ text, copyLabel, children }: CopyableCardProps): ReactElement {
  const { t } = useTranslation('guide');
  const copyText = useCopyText();
  return (
    <SurfaceCard style={{ paddingBottom: 0 }}>
      {children}
      <Column>
        <Divider />
        <Row justify="flex-end">
          <TextButton
            icon="copy-outline"
            label={copyLabel ?? t('copy.label')}
            onPress={() => void copyText(text)}
          />
        </Row>
      </Column>
    </SurfaceCard>
  );
}
