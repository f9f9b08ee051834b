import { expect } from 'vitest';
import { MAX_TITLE_LENGTH, type Product } from '../../core/contracts/products';
import type { TestPhone } from '../support/testPhone';
import type { TestStack } from '../support/testStack';
import { test } from './fixtures';

const US = 'ATVPDKIKX0DER';
const CANADA = 'A2EUQ1WTGCTBG2';
const SELLER_ID = 'A1SELLER';
const CATALOG_PATH = '/catalog/2022-04-01/items';
const PRODUCTS = Array.from({ length: 21 }, (_, index) => ({
  asin: `B${index}`,
  title: `Mug ${index}`,
}));
const ASINS = PRODUCTS.map(({ asin }) => asin);

async function describeProducts(
  phone: TestPhone,
  asins: string[],
  marketplaceId = US,
): Promise<Product[]> {
  const request = { sellerId: SELLER_ID, marketplaceId, asins };
  return (await phone.callOperation('describeProducts', request)).products;
}

function forceItems(stack: TestStack, items: object[]) {
  const body = JSON.stringify({ numberOfResults: items.length, items });
  return stack.control.forceReply({ path: CATALOG_PATH, status: 200, body });
}

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario({
    accounts: [{ sellerId: SELLER_ID, marketplaces: ['US'] }],
    products: PRODUCTS,
  });
  await phone.connectSeller(SELLER_ID);
});

test('twenty products get their own titles from one search', async ({ stack, phone }) => {
  const products = await describeProducts(phone, ASINS.slice(0, 20));

  expect(products).toMatchObject(PRODUCTS.slice(0, 20));
  expect(await stack.control.listCalls(CATALOG_PATH)).toHaveLength(1);
});

test('the image is the smallest main image that is sharp as a thumbnail', async ({ phone }) => {
  const [{ imageUrl }] = await describeProducts(phone, ['B1']);

  expect(imageUrl).toMatch(/\/images\/B1\/MAIN\/500\.svg$/);
});

test('an ASIN that the catalogue omits has no title or image', async ({ phone }) => {
  const [product] = await describeProducts(phone, ['B0DELISTED', 'B1']);

  expect(product).toEqual({ asin: 'B0DELISTED', title: null, imageUrl: null });
});

test('a malformed item does not affect the others', async ({ stack, phone }) => {
  await forceItems(stack, [
    { asin: 'B1', summaries: null, images: [{ marketplaceId: US }] },
    { asin: 'B2', summaries: [{ marketplaceId: US, itemName: 'Lid' }] },
  ]);

  expect(await describeProducts(phone, ['B1', 'B2'])).toEqual([
    { asin: 'B1', title: null, imageUrl: null },
    { asin: 'B2', title: 'Lid', imageUrl: null },
  ]);
});

test('an overlong title is truncated', async ({ stack, phone }) => {
  await stack.control.addRows({ products: [{ asin: 'B1', title: 'x'.repeat(5000) }] });

  const [{ title }] = await describeProducts(phone, ['B1']);

  expect(title).toBe('x'.repeat(MAX_TITLE_LENGTH));
});

test('an image link that is not a web URL is dropped', async ({ stack, phone }) => {
  const image = { variant: 'MAIN', link: 'file:///photo.jpg', width: 500, height: 500 };
  await forceItems(stack, [{ asin: 'B1', images: [{ marketplaceId: US, images: [image] }] }]);

  expect(await describeProducts(phone, ['B1'])).toMatchObject([{ imageUrl: null }]);
});

test('searches beyond the burst wait for the rate limit instead of failing', async ({ phone }) => {
  const products = [];
  for (const asin of ASINS.slice(0, 5)) products.push(...(await describeProducts(phone, [asin])));

  expect(products).toMatchObject(PRODUCTS.slice(0, 5));
});

test.for([
  { name: 'more than twenty ASINs', asins: ASINS, marketplaceId: US },
  { name: 'an ASIN with a comma', asins: ['B1,B2'], marketplaceId: US },
  { name: 'a marketplace outside the account', asins: ['B1'], marketplaceId: CANADA },
])('$name: refused without calling Amazon', async ({ asins, marketplaceId }, { stack, phone }) => {
  const call = describeProducts(phone, asins, marketplaceId);

  await expect(call).rejects.toMatchObject({ code: 'invalid_request' });
  expect(await stack.control.listCalls(CATALOG_PATH)).toEqual([]);
});
