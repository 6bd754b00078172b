import { faFileImage } from '@fortawesome/free-solid-svg-icons/faFileImage';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFilePdf } from '@fortawesome/free-solid-svg-icons/faFilePdf';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { IconTile } from '../IconTile/IconTile';

interface FileTileProps {
  mimeType: string;
  hasProblem: boolean;
  size: number;
}

export function FileTile({ mimeType, hasProblem, size }: FileTileProps) {
  if (hasProblem) {
    return <IconTile icon={faTriangleExclamation} tone="warning" size={size} />;
  }
  if (mimeType === 'application/pdf') {
    return <IconTile icon={faFilePdf} tone="danger" size={size} />;
  }
  if (mimeType.startsWith('image/')) {
    return <IconTile icon={faFileImage} tone="success" size={size} />;
  }
  return <IconTile icon={faFileLines} tone="info" size={size} />;
}
