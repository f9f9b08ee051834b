import { getDeviceServices } from '../deviceServices';

const getSealKey = (sellerId: string) => `soldbell.v1.seal.${sellerId}`;

export function readSealedToken(sellerId: string): Promise<string | null> {
  return getDeviceServices().secureStorage.getItem(getSealKey(sellerId));
}

export function writeSealedToken(sellerId: string, sealedToken: string): Promise<void> {
  return getDeviceServices().secureStorage.setItem(getSealKey(sellerId), sealedToken);
}
