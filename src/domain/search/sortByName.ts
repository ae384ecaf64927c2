/** Ignores case and accents, and puts "Lamp 2" before "Lamp 10". */
const nameCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => compareNames(first.name, second.name));
}
