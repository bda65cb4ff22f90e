import type { Letter, LetterBlock, ListItem } from '@arzi/core/letters/letter';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { LanguageContext } from '@/hooks/useLanguage';

function Paragraph({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="secondary" color="onSurfaceVariant">
      {text}
    </AppText>
  );
}

export function NumberedList({ items }: { items: ListItem[] }): ReactElement {
  return (
    <Column gap="sm">
      {items.map(({ label, text }, index) => (
        <Row key={index} gap="xs" align="baseline">
          <AppText variant="label" style={{ minWidth: SPACING.lg, flexShrink: 0 }}>
            {label}
          </AppText>
          <Paragraph text={text} />
        </Row>
      ))}
    </Column>
  );
}

function Block({ block }: { block: LetterBlock }): ReactElement {
  switch (block.type) {
    case 'paragraph':
      return <Paragraph text={block.text} />;
    case 'list':
      return <NumberedList items={block.items} />;
    case 'signature': {
      const [name, ...contactLines] = block.signerLines;
      return (
        <>
          <Paragraph text={block.closing} />
          <Column>
            <AppText variant="label">{name}</AppText>
            <Paragraph text={contactLines.join('\n')} />
          </Column>
          <Paragraph text={block.placeAndDateLines.join('\n')} />
        </>
      );
    }
    default:
      return <AppText variant="label">{block.text}</AppText>;
  }
}

/** Takes its typeface from the letter's language, not the app's. */
export function LetterPreview({ letter }: { letter: Letter }): ReactElement {
  return (
    <LanguageContext value={letter.language}>
      {letter.blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </LanguageContext>
  );
}
