import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import type { Action } from './TextButton';

const IOS_DISMISSAL_MS = 400;

export interface SheetAction extends Action {
  icon: IconName;
  caption?: string;
  tone?: Tone;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** iOS presents no dialog, picker or share sheet while an overlay is still being dismissed. */
export function runAfterOverlayCloses(action: () => void): void {
  if (Platform.OS === 'ios') setTimeout(action, IOS_DISMISSAL_MS);
  else action();
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            onPress={() => {
              onClose();
              runAfterOverlayCloses(onPress);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
