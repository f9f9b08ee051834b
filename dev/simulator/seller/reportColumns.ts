const splitNames = (names: string) => names.trim().split(/\s*,\s*/);

export const ALL_ORDERS_COLUMNS = splitNames(`
  amazon-order-id, merchant-order-id, purchase-date, last-updated-date, order-status,
  fulfillment-channel, sales-channel, order-channel, ship-service-level, product-name, sku, asin,
  item-status, quantity, currency, item-price, item-tax, shipping-price, shipping-tax,
  gift-wrap-price, gift-wrap-tax, item-promotion-discount, ship-promotion-discount, ship-city,
  ship-state, ship-postal-code, ship-country, promotion-ids, is-business-order,
  is-replacement-order`);

export const FBA_RETURNS_COLUMNS = splitNames(`
  return-date, order-id, sku, asin, fnsku, product-name, quantity, fulfillment-center-id,
  detailed-disposition, reason, status, license-plate-number, customer-comments`);

export const MERCHANT_RETURNS_COLUMNS = splitNames(`
  Order ID, Order date, Return request date, Return request status, Amazon RMA ID, Merchant RMA ID,
  Label type, Label cost, Currency code, Return carrier, Tracking ID, Label to be paid by,
  A-to-Z Claim, Is prime, ASIN, Merchant SKU, Item Name, Return quantity, Return Reason, In policy,
  Return type, Resolution, Invoice number, Return delivery date, Order Amount, Order quantity,
  SafeT Action reason, SafeT claim id, SafeT claim state, SafeT claim creation time,
  SafeT claim reimbursement amount, Refunded Amount`);
