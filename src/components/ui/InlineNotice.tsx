import { type ReactElement, type ReactNode, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { RevealViewContext } from './FieldScrollView';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { useAnnouncement } from './LiveText';
import { type Action, TextButton } from './TextButton';

interface InlineNoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  actions?: Action[];
  /** For the answer to a press, which could otherwise appear outside the viewport. */
  scrollsIntoView?: boolean;
  children?: ReactNode;
}

export function InlineNotice({
  tone = 'primary',
  icon,
  title,
  message,
  actions,
  scrollsIntoView,
  children,
}: InlineNoticeProps): ReactElement {
  const { tint } = useTheme().tones[tone];
  const isWarning = tone === 'red' || tone === 'amber';
  const isOutcome = isWarning || tone === 'green';
  useAnnouncement(isOutcome ? [title, message].filter(Boolean).join('\n') : undefined);
  const noticeRef = useRef<View>(null);
  const revealView = useContext(RevealViewContext);
  return (
    <View
      ref={noticeRef}
      onLayout={scrollsIntoView ? () => revealView?.(noticeRef.current) : undefined}
      role={isWarning ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Row align="flex-start">
        <Icon
          name={icon ?? (isWarning ? 'alert-circle' : 'information-circle')}
          size={18}
          tone={tone}
        />
        <Column grow>
          {title ? (
            <AppText variant="label" tone={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="secondary" tone={tone}>
              {message}
            </AppText>
          ) : null}
          {actions && (
            <View style={styles.actions}>
              {actions.map((action) => (
                <TextButton key={action.label} tone={tone} {...action} />
              ))}
            </View>
          )}
        </Column>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.button },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    rowGap: 0,
    marginBottom: -SPACING.sm,
  },
});
