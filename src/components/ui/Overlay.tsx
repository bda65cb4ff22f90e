import { type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { retainToastOnUnmount } from '@/services/toast';

import { Concealable, CoverContext } from './Concealable';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  placement: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer over a scrim. A tap on it, Android's back button and VoiceOver's escape close it. */
export function Overlay({ label, placement, onClose, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const isConcealed = useContext(CoverContext) !== null;
  useEffect(() => retainToastOnUnmount(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={isConcealed ? () => BackHandler.exitApp() : onClose}
    >
      <Concealable>
        <KeyboardAvoidingView
          behavior="padding"
          // Forms a stacking context, so that the Pressable stays above this view's background.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={{ flex: 1, justifyContent: placement, backgroundColor: colors.scrim }}
        >
          {children}
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
          />
        </KeyboardAvoidingView>
        {/* A native modal is a separate window, above the root view's host. */}
        <ToastHost />
      </Concealable>
    </Modal>
  );
}
