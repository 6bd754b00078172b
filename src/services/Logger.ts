/** Ids and codes only: an error's message may quote a name, key or password. */
export interface LogEntry {
  operation: string;
  errorCode: string;
  recordId?: string;
}

export interface Logger {
  logError(entry: LogEntry): void;
}
