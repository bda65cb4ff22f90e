import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

/** What to show in place of the app's content; null while the content is visible. */
export const CoverContext = createContext<ReactElement | null>(null);

/**
 * Hides `children` while there is a cover, and keeps them mounted. A native modal is a window of
 * its own, above any cover of the root view, so each modal needs a `Concealable` too.
 */
export function Concealable({ children }: { children: ReactNode }): ReactElement {
  const cover = useContext(CoverContext);
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={cover !== null}
        style={[styles.content, cover && styles.concealed]}
      >
        {children}
      </View>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
  // `display: 'none'` would unmount the native views, and with them the scroll positions.
  concealed: { opacity: 0, pointerEvents: 'none' },
});
