import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { MARKETPLACES } from '../../core/marketplaces';

test('the rules allow exactly the app’s marketplace ids', () => {
  const [, listText] = /ids\.hasOnly\(\[([^\]]+)\]/.exec(
    readFileSync('backend/firestore.rules', 'utf8'),
  );

  expect(listText.match(/\w+/g)).toEqual(MARKETPLACES.map(({ id }) => id));
});
