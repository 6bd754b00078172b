import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faClipboard } from '@fortawesome/free-solid-svg-icons/faClipboard';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faCode } from '@fortawesome/free-solid-svg-icons/faCode';
import { faCompass } from '@fortawesome/free-solid-svg-icons/faCompass';
import { faCube } from '@fortawesome/free-solid-svg-icons/faCube';
import { faDatabase } from '@fortawesome/free-solid-svg-icons/faDatabase';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faFeather } from '@fortawesome/free-solid-svg-icons/faFeather';
import { faFilm } from '@fortawesome/free-solid-svg-icons/faFilm';
import { faFont } from '@fortawesome/free-solid-svg-icons/faFont';
import { faHardDrive } from '@fortawesome/free-solid-svg-icons/faHardDrive';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { faNetworkWired } from '@fortawesome/free-solid-svg-icons/faNetworkWired';
import { faPaintbrush } from '@fortawesome/free-solid-svg-icons/faPaintbrush';
import { faPalette } from '@fortawesome/free-solid-svg-icons/faPalette';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faTableCellsLarge } from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import { faTerminal } from '@fortawesome/free-solid-svg-icons/faTerminal';
import { lightColors, tileGradients } from '../../src/styles/colors';
import { encodePng } from './browserFiles';

const SIDE_PIXELS = 256;
const GLYPH_PIXELS = 124;

const glyphs = [
  faCamera,
  faPaintbrush,
  faDatabase,
  faFeather,
  faHardDrive,
  faSliders,
  faNetworkWired,
  faCode,
  faFilm,
  faFont,
  faTableCellsLarge,
  faClipboard,
  faShieldHalved,
  faMusic,
  faTerminal,
  faCube,
  faEnvelope,
  faPalette,
  faCloudArrowUp,
  faCalendarDays,
  faChartLine,
  faBolt,
  faMicrophone,
  faCompass,
];
const gradients = Object.values(tileGradients);

/** Draws a fictional application icon, a glyph on a gradient, as a PNG. */
export function createSampleIcon(index: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(SIDE_PIXELS, SIDE_PIXELS);
  const context = canvas.getContext('2d')!;

  const gradient = context.createLinearGradient(0, 0, SIDE_PIXELS, SIDE_PIXELS);
  gradients[index % gradients.length]!.forEach((color, offset) =>
    gradient.addColorStop(offset, color),
  );
  context.fillStyle = gradient;
  context.fillRect(0, 0, SIDE_PIXELS, SIDE_PIXELS);

  const [width, height, , , pathData] = glyphs[index % glyphs.length]!.icon;
  const scale = GLYPH_PIXELS / Math.max(width, height);
  context.translate(
    (SIDE_PIXELS - width * scale) / 2,
    (SIDE_PIXELS - height * scale) / 2,
  );
  context.scale(scale, scale);
  context.fillStyle = lightColors.onTileGradient;
  context.fill(new Path2D(String(pathData)));

  return encodePng(canvas);
}
