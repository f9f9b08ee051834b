import { Router } from 'express';
import { z } from 'zod';
import type { Campaign } from '../scenario';
import type { Simulator } from '../simulator';
import { STORES, getStore } from '../stores';
import { authorizeProfileRequest } from './authorization';
import { parseApiRequest } from './parseApiRequest';

const MEDIA_TYPE =
  'application/vnd.AdsApiValidationConfigsServiceLambda.TargetingClausesResource.v1+json';

const LIMIT_COLUMNS = ['SP CPC', 'SD CPC', 'SD VCPM', 'SB CPC'];
const LIMIT_ROWS: Record<string, string> = {
  USD: '0.02/1000 0.02/1000 1/1000     0.1/49',
  CAD: '0.02/1000 0.02/1000 1/1000     0.1/49',
  MXN: '0.1/20000 0.1/20000 5/20000    0.1/20000',
  BRL: '0.07/3700 0.07/3700 2/3700     0.53/200',
  GBP: '0.02/1000 0.02/1000 1/1000     0.1/31',
  EUR: '0.02/1000 0.02/1000 1/1000     0.1/39',
  SEK: '0.18/9300 0.18/1000 1/1000     0.9/500',
  PLN: '0.04/2000 0.02/1000 1/1000     0.2/200',
  TRY: '0.05/2500 0.05/2500 1.85/2500  0.2/200',
  AED: '0.24/184  0.2/3670  1/3670     0.4/184',
  SAR: '0.1/3670  0.1/3670  4/3670     0.4/184',
  EGP: '0.15/5.5  0.15/7400 5/7400     0.7/400',
  INR: '1/5000    1/5000    4/5000     1/500',
  ZAR: '1/7000    0.7/1000  1.5/1000   0.7/350',
  JPY: '2/100000  2/100000  100/100000 10/7760',
  AUD: '0.02/1410 0.2/1000  1/1000     0.1/70',
  SGD: '0.02/1100 0.14/1410 4/1410     0.14/100',
};

const PROGRAM_TYPES: Record<string, string> = {
  SPONSORED_PRODUCTS: 'SP',
  SPONSORED_BRANDS: 'SB',
  SPONSORED_DISPLAY: 'SD',
};

const requestSchema = z.strictObject({
  countryCodesList: z
    .array(z.enum(STORES.map(({ countryCode }) => countryCode.replace('GB', 'UK'))))
    .min(1)
    .max(5),
  entityTypesList: z.tuple([z.literal('SELLER')]),
  programTypesList: z.array(z.enum(PROGRAM_TYPES)).min(1),
});

function findLimits(countryCode: string, column: string): { min?: number; max?: number } {
  const cells = LIMIT_ROWS[getStore(countryCode).currency]?.split(/\s+/);
  const [min, max] = cells?.[LIMIT_COLUMNS.indexOf(column)]?.split('/').map(Number) ?? [];
  return { min, max };
}

export function findCampaignLimits({ marketplace, adProduct, costType = 'CPC' }: Campaign) {
  return findLimits(marketplace, `${PROGRAM_TYPES[adProduct]} ${costType}`);
}

function serializePrograms(countryCode: string, programTypes: string[]) {
  const entries = programTypes.map((programType) => {
    const { min: minBid, max: maxBid } = findLimits(countryCode, `${programType} CPC`);
    const { min: minBidVCpm, max: maxBidVCpm } = findLimits(countryCode, `${programType} VCPM`);
    return [programType, { SELLER: { minBid, maxBid, minBidVCpm, maxBidVCpm } }];
  });
  return Object.fromEntries(entries);
}

export function createBidLimitsApi(simulator: Simulator): Router {
  return Router().post('/validationConfigurations/targetingClauses', (request, response) => {
    authorizeProfileRequest(simulator, request);
    const body = parseApiRequest(request, requestSchema, MEDIA_TYPE);
    const entries = body.countryCodesList.map((countryCode) => [
      countryCode,
      serializePrograms(countryCode.replace('UK', 'GB'), body.programTypesList),
    ]);
    response
      .type(MEDIA_TYPE)
      .json({ targetingClausesValidationConfigs: Object.fromEntries(entries) });
  });
}
