import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { CalendarDate } from '../domain/calendarDate';
import type { ExternalFile } from './FilePicker';

export interface DatePickerProps {
  value: CalendarDate;
  locale: string;
  accessibilityLabel: string;
  onChange: (date: CalendarDate) => void;
}

export interface OptionPickerProps {
  options: readonly { value: string; label: string }[];
  value: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
}

export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}

export interface DropTargetProps {
  /** A larger file is reported with its size, and is not copied. */
  maxSizeBytes: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
  onDragOverChange: (isDragOver: boolean) => void;
  onDrop: (files: ExternalFile[]) => void;
  /** Called when a dropped item could not be read. */
  onError: () => void;
}

export interface NativeViews {
  /** An inline month calendar. */
  DatePicker: ComponentType<DatePickerProps>;
  /** An inline wheel. `onChange` fires each time it comes to rest. */
  OptionPicker: ComponentType<OptionPickerProps>;
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
  DropTarget: ComponentType<DropTargetProps>;
  /** Turns off smart quotes and dashes in the text inputs inside it. */
  VerbatimTextScope: ComponentType<{ children: ReactNode }>;
}
