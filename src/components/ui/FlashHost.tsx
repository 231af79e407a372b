import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { Notice } from './Notice';
import { COLUMN_CLASSES } from './Screen';
import { LIMITED_TEXT_SCALE, TextScaleLimitContext } from './Typography';

/** `Notice` announces the text, which the library does not. */
function FlashContent({ message }: MessageComponentProps) {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[tw`${COLUMN_CLASSES} items-center`, { paddingTop: top + 8 }]}>
      <TextScaleLimitContext value={LIMITED_TEXT_SCALE}>
        <Notice variant={message.type === 'danger' ? 'error' : 'success'} text={message.message} />
      </TextScaleLimitContext>
    </View>
  );
}

/** Lets touches through, so that a message never blocks the Back or Pause button under it. */
export function FlashHost() {
  const { tw } = useTheme();
  return (
    <View pointerEvents="none" style={tw`absolute inset-0`}>
      <FlashMessage position="top" hideOnPress={false} MessageComponent={FlashContent} />
    </View>
  );
}
