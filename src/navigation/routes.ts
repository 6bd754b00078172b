import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FileReference } from '../domain/fileReference';

export type RouteParameters = {
  Home: undefined;
  Detail: { licenseId: string };
  Editor: { licenseId: string; shouldFocusKey?: boolean } | undefined;
  /** Carries the reference, since the file may belong to an unsaved form. */
  FilePreview: { file: FileReference };
  VersionHistory: { licenseId: string };
  Dashboard: undefined;
  Categories: undefined;
  ImportExport: undefined;
  /** `formatId` is validated by the screen. */
  ImportReview: { formatId: string; path: string; fileName: string };
  RecentlyDeleted: undefined;
  Settings: undefined;
  Password: { purpose: 'enableLock' | 'changePassword' | 'disableLock' };
  Acknowledgments: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Name>;
