import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useListContentStyle } from '@/hooks/useListContentStyle';

import { LargeTitleContext } from './ScreenTitle';

interface ScreenListProps<Item> extends Omit<
  FlatListProps<Item>,
  'ListHeaderComponent' | 'onScroll'
> {
  /** Full-width controls above the list. They scroll only under a large title. */
  toolbar?: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

/** The virtualised content of a `Screen` that is not `scrollable`. */
export function ScreenList<Item>({
  toolbar,
  header,
  contentContainerStyle,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const largeTitle = useContext(LargeTitleContext);
  const contentStyle = useListContentStyle();
  const headerWithTitle = largeTitle && (
    <>
      {largeTitle.element}
      <View style={{ minHeight: header ? SPACING.md : SPACING.xs, marginHorizontal: -SPACING.lg }}>
        {toolbar}
      </View>
      {header}
    </>
  );
  return (
    <>
      {!largeTitle && toolbar}
      <FlatList
        tabIndex={0}
        {...listProps}
        contentContainerStyle={[
          contentStyle,
          contentContainerStyle,
          largeTitle && { paddingTop: contentStyle.paddingTop },
        ]}
        ListHeaderComponent={headerWithTitle ?? header}
        onScroll={largeTitle?.onScroll}
      />
    </>
  );
}
