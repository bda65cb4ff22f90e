import type { SearchResponse } from '@arzi/core/search/guideSearch';
import { type ComponentProps, Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';

interface HighlightedTextProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  findHighlights?: SearchResponse['findHighlights'];
}

export function HighlightedText({
  text,
  findHighlights,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const { fontFamily } = useTextStyle('bodyStrong', text);
  const highlightStyle = { fontFamily, color: colors.onSurface, backgroundColor: tones.amber.tint };
  const ranges = findHighlights?.(text) ?? [];
  return (
    <AppText {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text style={highlightStyle}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </AppText>
  );
}
