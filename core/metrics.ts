/** A figure that may be unknown. Unknown is never zero, and it propagates through formulas. */
export type Figure = number | null;

function divideFigures(numerator: Figure, denominator: Figure): Figure {
  if (numerator === null || denominator === null || denominator === 0) return null;
  return numerator / denominator;
}

function subtractFigures(minuend: Figure, subtrahend: Figure): Figure {
  return minuend === null || subtrahend === null ? null : minuend - subtrahend;
}

/** Sums the known figures. Null when none is known. */
export function sumKnownFigures(figures: Figure[]): Figure {
  const known = figures.filter((figure) => figure !== null);
  return known.length === 0 ? null : known.reduce((sum, figure) => sum + figure, 0);
}

/** Null unless every figure is known. */
export function sumCompleteFigures(figures: Figure[]): Figure {
  return figures.includes(null) ? null : (sumKnownFigures(figures) ?? 0);
}

export function calculateNet(salesMinor: Figure, spendMinor: Figure): Figure {
  return subtractFigures(salesMinor, spendMinor);
}

export function calculateOrganicSales(salesMinor: Figure, adSalesMinor: Figure): Figure {
  const organicMinor = subtractFigures(salesMinor, adSalesMinor);
  return organicMinor === null ? null : Math.max(0, organicMinor);
}

/** In minor units, rounded. */
export function calculateCpc(spendMinor: Figure, clickCount: Figure): Figure {
  const cpcMinor = divideFigures(spendMinor, clickCount);
  return cpcMinor === null ? null : Math.round(cpcMinor);
}

// The ratios below are fractions: 0.25 is 25%.

export function calculateAcos(spendMinor: Figure, adSalesMinor: Figure): Figure {
  return divideFigures(spendMinor, adSalesMinor);
}

export function calculateRoas(adSalesMinor: Figure, spendMinor: Figure): Figure {
  return divideFigures(adSalesMinor, spendMinor);
}

export function calculateCtr(clickCount: Figure, impressionCount: Figure): Figure {
  return divideFigures(clickCount, impressionCount);
}

export function calculateConversion(adOrderCount: Figure, clickCount: Figure): Figure {
  return divideFigures(adOrderCount, clickCount);
}

export function calculateReturnRate(unitsReturned: Figure, unitsSold: Figure): Figure {
  return divideFigures(unitsReturned, unitsSold);
}

export function calculateGrowth(current: Figure, prior: Figure): Figure {
  return divideFigures(subtractFigures(current, prior), prior);
}
