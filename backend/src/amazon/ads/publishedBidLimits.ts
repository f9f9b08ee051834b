import type { AdProduct } from '../../../../core/contracts/campaigns';
import type { CountryCode } from '../../../../core/marketplaces';

type Limits = [min: number, max: number];
type CountryLimits = [products: Limits, brands: Limits, display?: Limits, displayVcpm?: Limits];

// Amazon's documented limits in major units. Brands spans its image and video limits.
// prettier-ignore
const LIMITS_BY_COUNTRY: Record<CountryCode, CountryLimits> = {
  US: [[0.02, 1000], [0.1, 49], [0.02, 1000], [1, 1000]],
  CA: [[0.02, 1000], [0.1, 49], [0.02, 1000], [1, 1000]],
  MX: [[0.1, 20000], [0.1, 20000], [0.1, 20000], [5, 20000]],
  BR: [[0.07, 3700], [0.53, 25000], [0.07, 3700], [2, 3700]],
  GB: [[0.02, 1000], [0.1, 31], [0.02, 1000], [1, 1000]],
  DE: [[0.02, 1000], [0.1, 39], [0.02, 1000], [1, 1000]],
  FR: [[0.02, 1000], [0.1, 39], [0.02, 1000], [1, 1000]],
  IT: [[0.02, 1000], [0.1, 39], [0.02, 1000], [1, 1000]],
  ES: [[0.02, 1000], [0.1, 39], [0.02, 1000], [1, 1000]],
  NL: [[0.02, 1000], [0.1, 39], [0.02, 1000], [1, 1000]],
  BE: [[0.02, 1000], [0.1, 39], [0.02, 1000], [1, 1000]],
  IE: [[0.02, 1000], [0.1, 39]],
  SE: [[0.18, 9300], [0.9, 500], [0.18, 1000], [1, 1000]],
  PL: [[0.04, 2000], [0.2, 200], [0.02, 1000], [1, 1000]],
  TR: [[0.05, 2500], [0.2, 200], [0.05, 2500], [1.85, 2500]],
  AE: [[0.24, 184], [0.4, 184], [0.2, 3670], [1, 3670]],
  SA: [[0.1, 3670], [0.4, 184], [0.1, 3670], [4, 3670]],
  EG: [[0.15, 5.5], [0.7, 400], [0.15, 7400], [5, 7400]],
  IN: [[1, 5000], [1, 500], [1, 5000], [4, 5000]],
  ZA: [[1, 7000], [0.7, 350], [0.7, 1000], [1.5, 1000]],
  JP: [[2, 100000], [10, 7760], [2, 100000], [100, 100000]],
  AU: [[0.02, 1410], [0.1, 70], [0.2, 1000], [1, 1000]],
  SG: [[0.02, 1100], [0.14, 1400], [0.14, 1410], [4, 1410]],
};

export function findPublishedBidLimits(
  countryCode: CountryCode,
  adProduct: AdProduct,
  costType: 'CPC' | 'VCPM',
): Limits | undefined {
  const [products, brands, display, displayVcpm] = LIMITS_BY_COUNTRY[countryCode];
  if (costType === 'VCPM') return adProduct === 'SPONSORED_DISPLAY' ? displayVcpm : undefined;
  const limitsByAdProduct = {
    SPONSORED_PRODUCTS: products,
    SPONSORED_BRANDS: brands,
    SPONSORED_DISPLAY: display,
  };
  return limitsByAdProduct[adProduct];
}
