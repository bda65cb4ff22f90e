import { useEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

/** Android shows no keyboard for a field that is focused before its modal's window is. */
const INITIAL_FOCUS_DELAY_MS = 300;

/** A text input, or a picker that opens on `focus`. */
export interface FocusTarget {
  focus: () => void;
  isFocused: () => boolean;
}

type EnterKeyProps = Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

export interface ChainProps extends EnterKeyProps {
  ref: (target: FocusTarget | null) => void;
}

/** The props of an input whose keyboard has a Next key that calls `focusNextField`. */
export function getNextKeyProps(focusNextField: () => void): EnterKeyProps {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}

/**
 * Links the fields of a sheet, in the order of `names`, with the keyboard's Next key. After mounting
 * it focuses `initialName`, unless the user has already focused a field.
 */
export function useFieldChain(
  names: string[],
  initialName: string | undefined,
): (name: string) => ChainProps {
  const [targets] = useState(() => new Map<string | undefined, FocusTarget | null>());
  const [mountName] = useState(initialName);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (![...targets.values()].some((target) => target?.isFocused()))
        targets.get(mountName)?.focus();
    }, INITIAL_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [targets, mountName]);

  return (name) => {
    const nextName = names[names.indexOf(name) + 1];
    return {
      ...(nextName
        ? getNextKeyProps(() => targets.get(nextName)?.focus())
        : { enterKeyHint: 'done' }),
      ref: (target) => void targets.set(name, target),
    };
  };
}
