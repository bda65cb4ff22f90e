import type { ASTNode } from 'react-native-markdown-display';

const LIST_TYPES = ['ordered_list', 'bullet_list'];

/** The number of `item`, or undefined when `list` is not ordered. */
export function getItemNumber(item: ASTNode, list: ASTNode | undefined): number | undefined {
  return list?.type === 'ordered_list'
    ? Number(list.attributes.start ?? 1) + item.index
    : undefined;
}

/** The text of `node` without markup. Paragraph breaks and list markers are kept. */
export function getPlainText(node: ASTNode): string {
  if (node.type === 'softbreak' || node.type === 'hardbreak') return '\n';
  if (node.children.length === 0) return node.content;
  if (LIST_TYPES.includes(node.type)) {
    return node.children
      .map((item) => `${getItemNumber(item, node) ?? ''}${item.markup} ${getPlainText(item)}`)
      .join('\n');
  }
  return node.children.map(getPlainText).join(node.type === 'blockquote' ? '\n\n' : '');
}

export function getTableRows(table: ASTNode): ASTNode[] {
  return table.children.flatMap((rowGroup) => rowGroup.children);
}
