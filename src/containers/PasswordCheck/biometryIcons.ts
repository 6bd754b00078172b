import { faFaceSmile } from '@fortawesome/free-regular-svg-icons/faFaceSmile';
import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';

export const biometryIcons = { faceId: faFaceSmile, touchId: faFingerprint };
