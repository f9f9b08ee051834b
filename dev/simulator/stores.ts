// The simulator keeps its own table, so that a mistake in core/ cannot pass a test against it.
const STORE_ROWS = `
US ATVPDKIKX0DER  NA USD America/Los_Angeles com
CA A2EUQ1WTGCTBG2 NA CAD America/Los_Angeles ca
MX A1AM78C64UM0Y8 NA MXN America/Los_Angeles com.mx
BR A2Q3Y263D00KWC NA BRL America/Sao_Paulo   com.br
GB A1F83G8C2ARO7P EU GBP Europe/London       co.uk
DE A1PA6795UKMFR9 EU EUR Europe/Paris        de
FR A13V1IB3VIYZZH EU EUR Europe/Paris        fr
IT APJ6JRA9NG5V4  EU EUR Europe/Paris        it
ES A1RKKUPIHCS9HS EU EUR Europe/Paris        es
NL A1805IZSGTT6HS EU EUR Europe/Amsterdam    nl
BE AMEN7PMS3EDWL  EU EUR Europe/Brussels     com.be
IE A28R8C7NBKEWEA EU EUR Europe/Dublin       ie
SE A2NODRKZP88ZB9 EU SEK Europe/Stockholm    se
PL A1C3SOZRARQ6R3 EU PLN Europe/Warsaw       pl
TR A33AVAJ2PDY3EV EU TRY Europe/Istanbul     com.tr
AE A2VIGQ35RCS4UG EU AED Asia/Dubai          ae
SA A17E79C6D8DWNP EU SAR Asia/Riyadh         sa
EG ARBP9OOSHTCHU  EU EGP Africa/Cairo        eg
ZA AE08WJ6YKNBMC  EU ZAR Africa/Johannesburg co.za
IN A21TJRUUN4KGV  EU INR Asia/Kolkata        in
JP A1VC38T7YXB528 FE JPY Asia/Tokyo          co.jp
AU A39IBJ37TRP1C6 FE AUD Australia/Sydney    com.au
SG A19VAU5U5O7RUS FE SGD Asia/Singapore      sg`;

export type Store = {
  countryCode: string;
  id: string;
  region: string;
  currency: string;
  fractionDigits: number;
  timeZone: string;
  /** As in reports: "Amazon.co.uk". */
  salesChannel: string;
};

export const STORES: Store[] = STORE_ROWS.trim()
  .split('\n')
  .map((row) => {
    const [countryCode = '', id = '', region = '', currency = '', timeZone = '', suffix = ''] =
      row.split(/\s+/);
    const fractionDigits = currency === 'JPY' ? 0 : 2;
    return {
      countryCode,
      id,
      region,
      currency,
      fractionDigits,
      timeZone,
      salesChannel: `Amazon.${suffix}`,
    };
  });

const STORES_BY_COUNTRY = new Map(STORES.map((store) => [store.countryCode, store]));

export function getStore(countryCode: string): Store {
  const store = STORES_BY_COUNTRY.get(countryCode);
  if (!store) throw new RangeError(`unknown marketplace country code ${countryCode}`);
  return store;
}
