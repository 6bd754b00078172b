export interface PasswordHasher {
  /** Returns 16 random bytes as hexadecimal text. */
  createSalt(): string;
  /** Resolves to 32 bytes of PBKDF2-HMAC-SHA256 as hexadecimal text. */
  deriveHash(
    password: string,
    saltHex: string,
    iterationCount: number,
  ): Promise<string>;
}
