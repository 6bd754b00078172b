/**
 * On Mac the Touch ID prompt takes the activation from the app. AppLifecycle
 * must not report that as `background`, or each prompt would cause the next.
 */
export interface SystemPrompt {
  isShowing(): boolean;
  trackPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result>;
}

export function createSystemPrompt(): SystemPrompt {
  let promptCount = 0;

  return {
    isShowing: () => promptCount > 0,

    async trackPrompt(showPrompt) {
      promptCount += 1;
      try {
        return await showPrompt();
      } finally {
        promptCount -= 1;
      }
    },
  };
}
