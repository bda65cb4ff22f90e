import { NavigationContext } from '@react-navigation/native';
import {
  type ComponentProps,
  type ReactElement,
  useContext,
  useEffect,
  useEffectEvent,
} from 'react';

import { announceMessage } from '@/services/announcements';

import { AppText } from './AppText';
import { CoverContext } from './Concealable';

/**
 * Announces `message` when it appears or changes, unless its screen is out of view.
 * Use it instead of `aria-live`, which iOS ignores.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  const isConcealed = useContext(CoverContext) !== null;
  const isInView = useEffectEvent(() => !isConcealed && (navigation?.isFocused() ?? true));
  useEffect(() => {
    if (message && isInView()) announceMessage(message);
  }, [message]);
}

/** Text that the screen reader speaks when it appears or changes. */
export function LiveText(
  props: ComponentProps<typeof AppText> & { children: string },
): ReactElement {
  useAnnouncement(props.children);
  return <AppText {...props} />;
}
