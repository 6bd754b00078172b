export type AccountStatus =
  | { status: 'available'; accountId: string }
  | { status: 'unavailable' };

export interface SyncStore {
  getAccountStatus(): Promise<AccountStatus>;
}
