export interface InstalledApplication {
  name: string;
  bundlePath: string;
}

export interface InstalledApplications {
  /** Resolves to [] on iPhone and iPad, which cannot list applications. */
  listApplications(): Promise<InstalledApplication[]>;
  /** Resolves to the path of a temporary PNG, or null if there is no icon. */
  exportIcon(bundlePath: string): Promise<string | null>;
}
