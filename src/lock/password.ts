import { z } from 'zod';
import { CodedError } from '../domain/errors';
import { isWithinLength } from '../domain/limits';
import type { SecureStorage } from '../services/SecureStorage';
import type { Services } from '../services/Services';

export const MIN_PASSWORD_LENGTH = 4;

const ITERATION_COUNT = 600_000;
const HASH_KEY = 'passwordHash';
const FALLBACK_HASH_KEY = 'previousPasswordHash';

export const newPasswordSchema = z
  .object({
    password: z
      .string()
      .refine(
        text => !isWithinLength(text.normalize(), MIN_PASSWORD_LENGTH - 1),
      ),
    confirmation: z.string(),
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
  });

const passwordHashSchema = z.object({
  saltHex: z.string(),
  iterationCount: z.int().positive(),
  hashHex: z.string(),
});

export type PasswordHash = z.infer<typeof passwordHashSchema>;

/** Resolves to null without a stored hash, and rejects on a keychain error. */
export async function readPasswordHash(
  secureStorage: SecureStorage,
): Promise<PasswordHash | null> {
  const json =
    (await secureStorage.getItem(HASH_KEY)) ??
    (await secureStorage.getItem(FALLBACK_HASH_KEY));
  return json === null ? null : passwordHashSchema.parse(JSON.parse(json));
}

/** Normalizes, since keyboards differ in how they encode an accented letter. */
function deriveHash(
  { passwordHasher }: Services,
  password: string,
  { saltHex, iterationCount }: Omit<PasswordHash, 'hashHex'>,
): Promise<string> {
  return passwordHasher.deriveHash(
    password.normalize(),
    saltHex,
    iterationCount,
  );
}

export async function isMatchingPassword(
  services: Services,
  password: string,
  passwordHash: PasswordHash,
): Promise<boolean> {
  const hashHex = await deriveHash(services, password, passwordHash);
  return hashHex === passwordHash.hashHex;
}

/** When this rejects, the previous password is still valid. */
export async function writePasswordHash(
  services: Services,
  password: string,
): Promise<void> {
  const { passwordHasher, secureStorage } = services;
  if (!newPasswordSchema.shape.password.safeParse(password).success) {
    throw new CodedError(
      'passwordTooShort',
      `password must have at least ${MIN_PASSWORD_LENGTH} characters`,
    );
  }
  const parameters = {
    saltHex: passwordHasher.createSalt(),
    iterationCount: ITERATION_COUNT,
  };
  const hashHex = await deriveHash(services, password, parameters);

  // The keychain library replaces an item by deleting and then adding it, so
  // an interrupted write would leave no hash without this copy.
  const previousJson = await secureStorage.getItem(HASH_KEY);
  if (previousJson !== null) {
    await secureStorage.setItem(FALLBACK_HASH_KEY, previousJson);
  }
  await secureStorage.setItem(
    HASH_KEY,
    JSON.stringify({ ...parameters, hashHex }),
  );
}

export function deleteFallbackHash(
  secureStorage: SecureStorage,
): Promise<void> {
  return secureStorage.deleteItem(FALLBACK_HASH_KEY);
}

export async function deletePasswordHash(
  secureStorage: SecureStorage,
): Promise<void> {
  await deleteFallbackHash(secureStorage);
  await secureStorage.deleteItem(HASH_KEY);
}
