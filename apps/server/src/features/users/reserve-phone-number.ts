import { randomInt } from 'node:crypto';
import { PHONE_NUMBER_LENGTH } from '@all-one/protocol';
import type { Transaction } from '../../infrastructure/database/database';

/** The first digit is never 0, which a PBX would read as a trunk prefix. */
function generateRandomNumber(): string {
  return String(randomInt(10 ** (PHONE_NUMBER_LENGTH - 1), 10 ** PHONE_NUMBER_LENGTH));
}

/** Returns a number that no user or group has ever had. */
export async function reservePhoneNumber(
  transaction: Transaction,
  generateNumber = generateRandomNumber,
): Promise<string> {
  const row = await transaction
    .insertInto('phoneNumbers')
    .values({ phoneNumber: generateNumber() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('phoneNumber')
    .executeTakeFirst();
  return row?.phoneNumber ?? reservePhoneNumber(transaction, generateNumber);
}
