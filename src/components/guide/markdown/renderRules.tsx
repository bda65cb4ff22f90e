import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';

import { CopyableCard } from '@/components/guide/CopyableCard';
import { AppText } from '@/components/ui/AppText';
import { Column, Divider } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';

import { MarkdownLink } from './MarkdownLink';
import { MarkdownListItem } from './MarkdownListItem';
import { MarkdownTable, MarkdownTableCell, MarkdownTableRow } from './MarkdownTable';
import { getItemNumber, getPlainText } from './syntaxTree';

type TextVariants = Record<'regular' | 'strong', TextVariant>;

const PARAGRAPH_VARIANTS: TextVariants = { regular: 'article', strong: 'articleStrong' };

const VARIANTS_BY_BLOCK: Record<string, TextVariants> = {
  heading2: { regular: 'headline', strong: 'headline' },
  heading3: { regular: 'articleStrong', strong: 'articleStrong' },
  th: { regular: 'label', strong: 'label' },
  td: { regular: 'secondary', strong: 'label' },
};

function getVariants(parents: ASTNode[]): TextVariants {
  return parents.map(({ type }) => VARIANTS_BY_BLOCK[type]).find(Boolean) ?? PARAGRAPH_VARIANTS;
}

const renderList: RenderFunction = (node, children) => (
  <Column key={node.key} role="list" gap="sm">
    {children}
  </Column>
);

const renderHeading: RenderFunction = (node, children) => (
  <Column key={node.key} accessible role="heading" style={{ marginTop: SPACING.md }}>
    {children}
  </Column>
);

const renderCell: RenderFunction = (node, children, parents) => (
  <MarkdownTableCell
    key={node.key}
    cell={node}
    table={parents.find(({ type }) => type === 'table')}
  >
    {children}
  </MarkdownTableCell>
);

/** A rule's `parents` are ordered from the nearest to the root. */
export const RENDER_RULES: RenderRules = {
  body: (node, children) => (
    <Column key={node.key} gap="md" testID="markdown-body" style={{ marginBottom: SPACING.sm }}>
      {children}
    </Column>
  ),
  heading2: renderHeading,
  heading3: renderHeading,
  paragraph: (_node, children) => children,
  hr: (node) => <Divider key={node.key} />,
  image: () => null,
  text: (node) => node.content,
  textgroup: (node, children, parents) => (
    <AppText key={node.key} variant={getVariants(parents).regular}>
      {children}
    </AppText>
  ),
  strong: (node, children, parents) => (
    <AppText key={node.key} variant={getVariants(parents).strong}>
      {children}
    </AppText>
  ),
  link: (node, _children, parents) => (
    <MarkdownLink
      key={node.key}
      url={String(node.attributes.href)}
      label={getPlainText(node)}
      variant={getVariants(parents).strong}
    />
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [list]) => (
    <MarkdownListItem key={node.key} itemNumber={getItemNumber(node, list)}>
      {children}
    </MarkdownListItem>
  ),
  blockquote: (node, children) => (
    <CopyableCard key={node.key} text={getPlainText(node)}>
      {children}
    </CopyableCard>
  ),
  table: (node, children) => (
    <MarkdownTable key={node.key} table={node}>
      {children}
    </MarkdownTable>
  ),
  thead: (_node, children) => children,
  tbody: (_node, children) => children,
  tr: (node, children, [rowGroup]) => (
    <MarkdownTableRow key={node.key} isHeader={rowGroup?.type === 'thead'}>
      {children}
    </MarkdownTableRow>
  ),
  th: renderCell,
  td: renderCell,
};
