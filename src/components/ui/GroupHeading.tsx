import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Row } from './Layout';
import { type Action, TextButton } from './TextButton';

interface GroupHeadingProps {
  title: string;
  caption?: string;
  action?: Action;
}

export function GroupHeading({ title, caption, action }: GroupHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <Row justify="space-between" wrap style={styles.heading}>
      <Row style={styles.title}>
        <View style={styles.bar} />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </Row>
      {caption ? (
        <AppText variant="caption" color="onSurfaceMuted">
          {caption}
        </AppText>
      ) : null}
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { marginTop: SPACING.xs },
  title: { flexShrink: 1 },
  bar: {
    width: 3,
    alignSelf: 'stretch',
    marginVertical: 2,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  // The touch target extends into the gaps around the heading instead of making it taller.
  action: { marginVertical: -SPACING.md },
}));
