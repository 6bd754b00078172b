// Globals that Hermes, React Native and Expo provide without declaring them.

declare const performance: { now(): number };

declare class TextEncoder {
  encode(text: string): Uint8Array;
}
