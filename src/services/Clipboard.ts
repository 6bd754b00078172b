export interface Clipboard {
  setText(text: string): void;
  getText(): Promise<string>;
}
