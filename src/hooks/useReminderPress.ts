export function useReminderPress(): void {}
