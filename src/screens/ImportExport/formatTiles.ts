import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faCode } from '@fortawesome/free-solid-svg-icons/faCode';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faTable } from '@fortawesome/free-solid-svg-icons/faTable';
import { faVault } from '@fortawesome/free-solid-svg-icons/faVault';

export const IMPORT_TILES = {
  bundlehunt: { icon: faBoxOpen, color: 'amber' },
  keykeeper: { icon: faKey, color: 'rose' },
  '1pux': { icon: faVault, color: 'cyan' },
  csv: { icon: faTable, color: 'lime' },
  keyfolio: { icon: faClockRotateLeft, color: 'mint' },
} as const;

export const EXPORT_TILES = {
  backup: { icon: faBoxArchive, color: 'mint' },
  csv: { icon: faTable, color: 'lime' },
  json: { icon: faCode, color: 'lavender' },
} as const;
