import { beforeEach, expect, test } from 'vitest';
import { removeAccount, useAccountsStore } from './accountsStore';
import { assignMaskNumber, usePrivacyStore } from './privacyStore';

const getMaskNumbers = () => usePrivacyStore.getState().maskNumbers;

beforeEach(() => {
  usePrivacyStore.setState(usePrivacyStore.getInitialState());
  useAccountsStore.setState({ accounts: [{ sellerId: 'A1' }, { sellerId: 'A2' }] });
  assignMaskNumber('product', 'A1', 'B1');
});

test('a product that two accounts sell has one number', () => {
  assignMaskNumber('product', 'A2', 'B2');
  assignMaskNumber('product', 'A2', 'B1');

  expect(getMaskNumbers().A2).toEqual({ 'product:B1': 1, 'product:B2': 2 });
});

test('campaigns are numbered apart from products', () => {
  assignMaskNumber('campaign', 'A1', '100');

  expect(getMaskNumbers().A1).toEqual({ 'product:B1': 1, 'campaign:100': 1 });
});

test('disconnecting an account removes its ASINs and keeps the other numbers', () => {
  assignMaskNumber('product', 'A2', 'B2');

  removeAccount('A1');

  expect(getMaskNumbers()).toEqual({ A2: { 'product:B2': 2 } });
});

test('a row that is still mounted stores nothing for a disconnected account', () => {
  removeAccount('A1');

  assignMaskNumber('product', 'A1', 'B1');

  expect(getMaskNumbers()).toEqual({});
});
