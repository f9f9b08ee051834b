const ADJECTIVES =
  'Amber Bold Brisk Calm Clever Copper Eager Golden Keen Lucky Merry Nimble Quiet Silver Steady Swift';
const ANIMALS =
  'Badger Bison Crane Falcon Finch Gecko Heron Ibex Koala Lynx Marten Otter Panda Puffin Robin Walrus';

/** A handle such as `BriskOtter482`. It is derived from nothing that identifies the seller. */
export function generateHandle(random: () => number = Math.random): string {
  const words = [ADJECTIVES, ANIMALS].map((wordList) => {
    const candidates = wordList.split(' ');
    return candidates[Math.floor(random() * candidates.length)];
  });
  return `${words.join('')}${100 + Math.floor(random() * 900)}`;
}
