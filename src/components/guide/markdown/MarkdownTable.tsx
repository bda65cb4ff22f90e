import { type PropsWithChildren, type ReactElement, useContext } from 'react';
import { PixelRatio, ScrollView, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { RADII, SPACING } from '@/constants/theme';
import { TextScaleContext } from '@/hooks/useTextStyle';
import { createStylesHook } from '@/hooks/useTheme';

import { getPlainText, getTableRows } from './syntaxTree';

/** An upper estimate for table text at a font scale of 1. */
const CHARACTER_WIDTH = 8;
const CELL_PADDING = SPACING.sm;

interface ColumnSize {
  /** Fits the column's longest word. */
  flexBasis: number;
  /** The length of the column's longest cell. */
  flexGrow: number;
}

function measureColumn(table: ASTNode, columnIndex: number, textScale: number): ColumnSize {
  const texts = getTableRows(table)
    .flatMap((row) => row.children[columnIndex] ?? [])
    .map(getPlainText);
  const getMaxLength = (values: string[]): number =>
    Math.max(...values.map(({ length }) => length));
  const wordLength = getMaxLength(texts.flatMap((text) => text.split(' ')));
  return {
    flexBasis:
      wordLength * CHARACTER_WIDTH * textScale * PixelRatio.getFontScale() + 2 * CELL_PADDING,
    flexGrow: getMaxLength(texts),
  };
}

/** Fills the available width, and scrolls sideways only when words would otherwise break. */
export function MarkdownTable({
  table,
  children,
}: PropsWithChildren<{ table: ASTNode }>): ReactElement {
  const styles = useStyles();
  const textScale = useContext(TextScaleContext);
  const headerCells = getTableRows(table)[0]?.children ?? [];
  const width = headerCells.reduce(
    (sum, { index }) => sum + measureColumn(table, index, textScale).flexBasis,
    0,
  );
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={styles.frame}
      contentContainerStyle={{ width, flexGrow: 1 }}
    >
      <View role="table" style={styles.table}>
        {children}
      </View>
    </ScrollView>
  );
}

export function MarkdownTableRow({
  isHeader,
  children,
}: PropsWithChildren<{ isHeader: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      {children}
    </View>
  );
}

export function MarkdownTableCell({
  cell,
  table,
  children,
}: PropsWithChildren<{ cell: ASTNode; table: ASTNode | undefined }>): ReactElement {
  const styles = useStyles();
  const textScale = useContext(TextScaleContext);
  return (
    <View
      role={cell.type === 'th' ? 'columnheader' : 'cell'}
      style={[styles.cell, table && measureColumn(table, cell.index, textScale)]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flexGrow: 0,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  table: { flex: 1 },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.primaryTint },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  cell: { padding: CELL_PADDING },
}));
