import type { LocalDate } from '../../domain/types';
import type { SecureStorage } from '../../services/storage';
import { isString } from '../persistence/codec/guards';
import { createTupleCodec } from '../persistence/codec/tupleCodec';
import { deserializeValue, serializeValue } from '../persistence/storedText';

const ACCOUNT_KEY = 'account';

export interface Account {
  userId: string;
  email: string;
  token: string;
  /** The date on which `token` was issued. It is renewed once a day. */
  tokenDate: LocalDate;
}

const accountCodec = createTupleCodec<Account>({
  userId: isString,
  email: isString,
  token: isString,
  tokenDate: isString,
});

export async function readAccount(secureStorage: SecureStorage): Promise<Account | null> {
  const text = await secureStorage.getItem(ACCOUNT_KEY);
  return text === null ? null : deserializeValue(accountCodec, text);
}

export function writeAccount(secureStorage: SecureStorage, account: Account): Promise<void> {
  return secureStorage.setItem(ACCOUNT_KEY, serializeValue(accountCodec, account));
}

export function removeAccount(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(ACCOUNT_KEY);
}
