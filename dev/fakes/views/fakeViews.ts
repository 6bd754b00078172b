import { createElement } from 'react';
import { View } from 'react-native';
import type { NativeViews } from '../../../src/services/NativeViews';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeOptionPicker } from './FakeOptionPicker';

/** PdfViewer and DropTarget forward their handlers, for `fireEvent` to call. */
export const fakeViews: NativeViews = {
  DatePicker: FakeDatePicker,
  OptionPicker: FakeOptionPicker,
  PdfViewer: props => createElement(View, { ...props, testID: 'pdf-viewer' }),
  DropTarget: props => createElement(View, props),
  VerbatimTextScope: props => createElement(View, props),
};
