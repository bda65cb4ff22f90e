import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { type ErrorScopeProps, ErrorViewsContext } from '@/hooks/useErrorScroll';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { useAnnouncement } from './LiveText';

/** A validation message, announced to screen readers when it appears. */
export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(message);
  useEffect(() => {
    const view = viewRef.current;
    if (!message || !view) return;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [message, errorViews]);
  if (!message) return null;
  return (
    <View ref={viewRef}>
      <Row gap="xs" align="flex-start">
        <Icon name="alert-circle" size={16} tone="red" />
        <AppText role="alert" variant="caption" tone="red">
          {message}
        </AppText>
      </Row>
    </View>
  );
}

/** Wraps the whole content of a `Screen`, so that `useErrorScroll` can find its errors. */
export function ErrorScope({
  contentRef,
  errorViews,
  onLayout,
  children,
}: ErrorScopeProps & { children: ReactNode }): ReactElement {
  return (
    <View ref={contentRef} onLayout={onLayout} style={{ gap: SPACING.md }}>
      <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
    </View>
  );
}
