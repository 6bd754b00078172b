import { useEffect } from 'react';
import { View } from 'react-native';
import type { ExternalFile } from '../../src/services/FilePicker';
import type {
  DropTargetProps,
  NativeViews,
  PdfViewerProps,
} from '../../src/services/NativeViews';
import type { MemoryFileStore } from '../fakes/memoryFileStore';
import { fakeViews } from '../fakes/views/fakeViews';
import { readBrowserFile } from './browserFiles';

const frameStyle = { flex: 1, width: '100%', border: 0 };
const boxlessStyle = { display: 'contents' };

function PdfViewer({ uri, onError }: PdfViewerProps) {
  useEffect(() => {
    fetch(uri).then(response => {
      if (response.headers.get('Content-Type') !== 'application/pdf') {
        onError();
      }
    }, onError);
  }, [uri, onError]);

  return (
    <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={frameStyle} />
  );
}

async function readDroppedItem(
  fileStore: MemoryFileStore,
  item: DataTransferItem,
  maxSizeBytes: number,
): Promise<ExternalFile> {
  const file = item.getAsFile()!;
  const isDirectory = item.webkitGetAsEntry()?.isDirectory ?? false;
  if (isDirectory || file.size > maxSizeBytes) {
    return {
      path: '',
      fileName: file.name,
      mimeType: file.type || null,
      sizeBytes: file.size,
      isDirectory,
    };
  }
  return readBrowserFile(fileStore, file);
}

export function createBrowserViews(fileStore: MemoryFileStore): NativeViews {
  function DropTarget({
    maxSizeBytes,
    onDragOverChange,
    onDrop,
    onError,
    ...viewProps
  }: DropTargetProps) {
    return (
      <div
        style={boxlessStyle}
        onDragOver={event => {
          event.preventDefault();
          event.stopPropagation();
          onDragOverChange(true);
        }}
        onDragLeave={() => onDragOverChange(false)}
        onDrop={event => {
          event.preventDefault();
          event.stopPropagation();
          onDragOverChange(false);
          const files = [...event.dataTransfer.items]
            .filter(item => item.kind === 'file')
            .map(item => readDroppedItem(fileStore, item, maxSizeBytes));
          Promise.all(files).then(onDrop, onError);
        }}>
        <View {...viewProps} />
      </div>
    );
  }

  return { ...fakeViews, DropTarget, PdfViewer };
}
