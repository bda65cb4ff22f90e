import type { Letter, LetterBlock } from './letter';

function renderBlock(block: LetterBlock): string {
  switch (block.type) {
    case 'list':
      // Continuation lines are indented, so that one starting with a number is not a new item.
      return block.items
        .map(({ label, text }) => `${label} ${text.replaceAll('\n', '\n   ')}`)
        .join('\n');
    case 'signature':
      return [block.closing, block.signerLines.join('\n'), block.placeAndDateLines.join('\n')]
        .filter(Boolean)
        .join('\n\n');
    default:
      return block.text;
  }
}

export function renderLetterText(letter: Letter): string {
  return letter.blocks.map(renderBlock).join('\n\n');
}
