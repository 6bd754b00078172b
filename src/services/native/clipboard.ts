import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../Clipboard';

export const clipboard: Clipboard = {
  setText: text => NativeClipboard.setString(text),
  getText: () => NativeClipboard.getString(),
};
