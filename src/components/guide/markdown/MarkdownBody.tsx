import MarkdownIt from 'markdown-it';
import type { ReactElement } from 'react';
import Markdown from 'react-native-markdown-display';

import { RENDER_RULES } from './renderRules';

// The typographer would turn "8(1)(c)" into "8(1)©".
const parser = new MarkdownIt({ typographer: false });

/** Renders Markdown that the content build has validated. Show AI and wiki text as plain text. */
export function MarkdownBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={parser} rules={RENDER_RULES}>
      {markdown}
    </Markdown>
  );
}
