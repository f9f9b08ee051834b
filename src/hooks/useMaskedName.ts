import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  assignMaskNumber,
  getMaskKey,
  usePrivacyStore,
  type MaskKind,
} from '../stores/privacyStore';

/** "Product #n" or "Campaign #n" in privacy mode, and otherwise null. An id keeps its number. */
export function useMaskedName(kind: MaskKind, sellerId: string, id: string): string | null {
  const { t } = useTranslation();
  const isPrivacyMode = usePrivacyStore((state) => state.isPrivacyMode);
  const number = usePrivacyStore((state) => state.maskNumbers[sellerId]?.[getMaskKey(kind, id)]);

  // A layout effect assigns the number before the first frame is painted.
  useLayoutEffect(() => {
    if (isPrivacyMode) assignMaskNumber(kind, sellerId, id);
  }, [isPrivacyMode, kind, sellerId, id]);

  return isPrivacyMode ? t(`products.privacy.masks.${kind}`, { number: number ?? '' }) : null;
}
