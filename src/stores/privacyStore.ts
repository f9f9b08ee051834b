import { z } from 'zod';
import { findAccount, onAccountRemoved } from './accountsStore';
import { createPersistedStore } from './createPersistedStore';

const maskKindSchema = z.enum(['product', 'campaign']);
export type MaskKind = z.infer<typeof maskKindSchema>;

const privacySchema = z.object({
  isPrivacyMode: z.boolean(),
  /** The n of "Product #n" and "Campaign #n": by seller id, then by `<kind>:<id>`. */
  maskNumbers: z.record(z.string(), z.record(z.string(), z.int())),
  lastMaskNumbers: z.record(maskKindSchema, z.int()),
});
type PrivacyState = z.infer<typeof privacySchema>;

export const usePrivacyStore = createPersistedStore<PrivacyState>('privacy', privacySchema, {
  isPrivacyMode: false,
  maskNumbers: {},
  lastMaskNumbers: { product: 0, campaign: 0 },
});

export function setPrivacyMode(isPrivacyMode: boolean): void {
  usePrivacyStore.setState({ isPrivacyMode });
}

export function getMaskKey(kind: MaskKind, id: string): string {
  return `${kind}:${id}`;
}

/** Numbers count up in order of first display, so that they say nothing about `id`. */
export function assignMaskNumber(kind: MaskKind, sellerId: string, id: string): void {
  const { maskNumbers, lastMaskNumbers } = usePrivacyStore.getState();
  const key = getMaskKey(kind, id);
  if (maskNumbers[sellerId]?.[key] || !findAccount(sellerId)) return;

  // A product that two accounts sell has one number.
  const sharedNumber = Object.values(maskNumbers).find((numbers) => key in numbers)?.[key];
  const number = sharedNumber ?? lastMaskNumbers[kind] + 1;
  usePrivacyStore.setState({
    maskNumbers: { ...maskNumbers, [sellerId]: { ...maskNumbers[sellerId], [key]: number } },
    lastMaskNumbers: { ...lastMaskNumbers, [kind]: Math.max(number, lastMaskNumbers[kind]) },
  });
}

onAccountRemoved((remainingSellerIds) => {
  if (remainingSellerIds.length === 0)
    return usePrivacyStore.setState(usePrivacyStore.getInitialState());
  const entries = Object.entries(usePrivacyStore.getState().maskNumbers);
  usePrivacyStore.setState({
    maskNumbers: Object.fromEntries(entries.filter(([sellerId]) => findAccount(sellerId))),
  });
});
