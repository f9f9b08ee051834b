import { hash } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod';
import type { Product } from '../scenario';
import type { Simulator } from '../simulator';

// Each drawing is two SVG paths on a 100-unit square: a filled body, and lines drawn over it.
const DRAWINGS = [
  {
    titlePattern: /mug|cup/i,
    body: 'M24 30h42v36q0 10-10 10H34q-10 0-10-10z',
    lines: 'M66 40h5q9 0 9 11t-9 11h-5M24 38h42',
  },
  {
    titlePattern: /skillet|\bpan\b/i,
    body: 'M16 58a26 26 0 1 0 52 0a26 26 0 1 0 -52 0M58 37l20-20l7 7l-21 20z',
    lines: 'M25 58a17 17 0 0 0 17 17',
  },
  {
    titlePattern: /mill|grinder|bottle/i,
    body: 'M41 36q6 16-5 48h28q-11-32-5-48q8-18-9-18t-9 18z',
    lines: 'M41 36h18M39 75h22M50 18v-5',
  },
  {
    titlePattern: /chopstick|knife|spoon/i,
    body: 'M24 82l36-66l7 4zM40 84l36-58l6 5z',
    lines: 'M53 29l6 4M68 39l5 4',
  },
  {
    titlePattern: /apron|towel/i,
    body: 'M39 30h22q1 16 12 19v35H27V49q11-3 12-19z',
    lines: 'M39 30q11-28 22 0M40 60h20v12H40zM27 50l-10 8M73 50l10 8',
  },
  {
    titlePattern: /dripper|coffee|\btea/i,
    body: 'M20 28h54L56 66H38zM26 66h42v8H26z',
    lines: 'M69 39q20 4-8 18M38 36l5 22M56 36l-5 22',
  },
  {
    titlePattern: /board|tray/i,
    body: 'M43 14h14v16h9q6 0 6 6v44q0 6-6 6H34q-6 0-6-6V36q0-6 6-6h9z',
    lines: 'M40 44v30M50 50v24M60 44v22',
  },
];

const PARCEL_DRAWING = {
  body: 'M50 18l30 15v35L50 84L20 68V33z',
  lines: 'M20 33l30 16l30-16M50 49v35M35 26l30 15v11',
};

function drawProduct({ asin, title }: Product, size: number): string {
  const hue = hash('sha256', asin, 'buffer').readUInt16BE() % 360;
  const { body, lines } =
    DRAWINGS.find(({ titlePattern }) => titlePattern.test(title)) ?? PARCEL_DRAWING;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
<rect width="100" height="100" fill="#fff"/>
<g stroke="hsl(${hue}, 45%, 26%)" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">
<path d="${body}" fill="hsl(${hue}, 55%, 68%)"/><path d="${lines}" fill="none"/></g></svg>`;
}

export function getProductImageUrl(
  simulator: Simulator,
  asin: string,
  variant: string,
  size: number,
): string {
  return `${simulator.url}/images/${encodeURIComponent(asin)}/${variant}/${size}.svg`;
}

export function createProductImages(simulator: Simulator): Router {
  return Router().get('/images/:asin/:variant/:size.svg', (request, response, next) => {
    const product = simulator.ledger.products.get(request.params.asin);
    if (!product) return next();
    const size = z.coerce.number().int().positive().parse(request.params.size);
    response.type('svg').set('Cache-Control', 'max-age=3600').send(drawProduct(product, size));
  });
}
