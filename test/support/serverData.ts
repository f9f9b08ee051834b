import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';
import {
  MAINTENANCE_INTERVAL_MINUTES,
  runMaintenance,
} from '../../backend/src/services/accounts/runMaintenance';
import { MINUTE_MS } from '../../core/time';
import { TestPhone } from './testPhone';
import type { TestStack } from './testStack';

/** Every document by path, including those whose parent document was deleted. */
export async function readAllDocuments(
  parent: Firestore | DocumentReference,
): Promise<Record<string, DocumentData>> {
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const subtrees = await Promise.all(
    references.flat().map(async (reference) => {
      const fields = (await reference.get()).data();
      return {
        ...(fields && { [reference.path]: fields }),
        ...(await readAllDocuments(reference)),
      };
    }),
  );
  return Object.assign({}, ...subtrees);
}

export async function serializeAllDocuments(stack: TestStack): Promise<string> {
  return JSON.stringify(await readAllDocuments(stack.firestore));
}

/** Moves the clock, then runs the next maintenance tick. */
export async function runMaintenanceAfter(stack: TestStack, minutes: number): Promise<void> {
  await stack.control.jumpClock(minutes);
  const context = await stack.createContext();
  const intervalMs = MAINTENANCE_INTERVAL_MINUTES * MINUTE_MS;
  await runMaintenance(context, Math.ceil(context.getNowMs() / intervalMs) * intervalMs);
}

export async function connectNewPhone(
  stack: TestStack,
  ...sellerIds: string[]
): Promise<TestPhone> {
  const phone = new TestPhone(stack);
  for (const sellerId of sellerIds) await phone.connectSeller(sellerId);
  return phone;
}
