import { requireNativeView } from 'expo';
import type { NativeSyntheticEvent, ViewProps } from 'react-native';
import type { ExternalFile } from '../../FilePicker';
import type { DropTargetProps } from '../../NativeViews';

type DragOverEvent = NativeSyntheticEvent<{ isDragOver: boolean }>;
type ItemsLoadEvent = NativeSyntheticEvent<{
  files: ExternalFile[];
  failureCount: number;
}>;

interface NativeDropTargetProps extends ViewProps {
  maxSizeBytes: number;
  onDragOverChange: (event: DragOverEvent) => void;
  onItemsLoad: (event: ItemsLoadEvent) => void;
}

const NativeDropTarget = requireNativeView<NativeDropTargetProps>('DropTarget');

export function DropTarget({
  onDragOverChange,
  onDrop,
  onError,
  ...viewProps
}: DropTargetProps) {
  function handleItemsLoad({ nativeEvent }: ItemsLoadEvent) {
    if (nativeEvent.files.length > 0) {
      onDrop(nativeEvent.files);
    }
    if (nativeEvent.failureCount > 0) {
      onError();
    }
  }

  return (
    <NativeDropTarget
      {...viewProps}
      onDragOverChange={event => onDragOverChange(event.nativeEvent.isDragOver)}
      onItemsLoad={handleItemsLoad}
    />
  );
}
