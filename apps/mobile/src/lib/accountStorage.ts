import AsyncStorage from '@react-native-async-storage/async-storage';
import { tabStorage } from '@/platform/tabStorage';

/** The start of every key that holds something of an account's. Signing out removes them all. */
export const accountPrefix = (name: string, accountId: string): string => `${name}:${accountId}:`;

const ownerOf = (key: string): string | undefined => /^\w+:([^:]+):/.exec(key)?.[1];

/** Also run at launch, for a sign-out that was cut short or that a sleeping tab missed. */
export async function forgetAccountsExcept(accountId: string | undefined): Promise<void> {
  const isAnothers = (key: string): boolean => ![undefined, accountId].includes(ownerOf(key));
  for (const key of tabStorage.keys().filter(isAnothers)) tabStorage.write(key, null);
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  await Promise.allSettled(keys.filter(isAnothers).map((key) => AsyncStorage.removeItem(key)));
}
