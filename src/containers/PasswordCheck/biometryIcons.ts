import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';

const FACE_SCAN_PATH = [
  // The four corners of the frame
  'M0 148V96A96 96 0 0 1 96 0h52a24 24 0 0 1 0 48H96A48 48 0 0 0 48 96v52a24 24 0 0 1-48 0z',
  'M512 148V96A96 96 0 0 0 416 0h-52a24 24 0 0 0 0 48h52a48 48 0 0 1 48 48v52a24 24 0 0 0 48 0z',
  'M0 364v52a96 96 0 0 0 96 96h52a24 24 0 0 0 0-48H96a48 48 0 0 1-48-48v-52a24 24 0 0 0-48 0z',
  'M512 364v52a96 96 0 0 1-96 96h-52a24 24 0 0 1 0-48h52a48 48 0 0 0 48-48v-52a24 24 0 0 1 48 0z',
  // The eyes and the mouth
  'M156 180a24 24 0 0 1 48 0v44a24 24 0 0 1-48 0z',
  'M308 180a24 24 0 0 1 48 0v44a24 24 0 0 1-48 0z',
  'M188 310q68 56 136 0a24 24 0 0 1 32 36q-100 84-200 0a24 24 0 0 1 32-36z',
].join('');

/** FontAwesome's free sets have no icon for a face scan. */
const faceScanIcon: IconDefinition = {
  prefix: 'fas',
  iconName: 'face-viewfinder',
  icon: [512, 512, [], '', FACE_SCAN_PATH],
};

export const biometryIcons = { faceId: faceScanIcon, touchId: faFingerprint };
