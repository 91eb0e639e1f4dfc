import { getPublisherKey } from '@spinetick/core';

export interface Publisher {
  name: string;
  /** The first six UPC digits that only this publisher used. */
  prefixes: string[];
  /** Other names under which its comics appear. */
  imprints: string[];
  /** Whether a five-digit add-on nearly always encodes issue, cover and printing. */
  hasReliableAddOn: boolean;
}

const PUBLISHERS: Publisher[] = [
  {
    name: 'Marvel',
    prefixes: ['759606', '009281', '024885'],
    imprints: ['Epic', 'Icon', 'MAX'],
    hasReliableAddOn: true,
  },
  {
    name: 'DC',
    prefixes: ['761941'],
    imprints: ['Vertigo', 'WildStorm', 'Milestone', 'Black Label', "America's Best", 'Helix'],
    hasReliableAddOn: true,
  },
  {
    name: 'Image',
    prefixes: ['709853'],
    imprints: ['Top Cow', 'Skybound'],
    hasReliableAddOn: true,
  },
  { name: 'Dark Horse', prefixes: ['761568'], imprints: [], hasReliableAddOn: false },
  { name: 'IDW', prefixes: ['827714'], imprints: [], hasReliableAddOn: false },
  { name: 'Boom', prefixes: ['844284'], imprints: ['Archaia', 'KaBoom'], hasReliableAddOn: false },
  { name: 'Dynamite', prefixes: ['725130'], imprints: [], hasReliableAddOn: false },
  {
    name: 'Valiant',
    prefixes: ['716892', '858992'],
    imprints: ['Acclaim'],
    hasReliableAddOn: false,
  },
];

/** Distributors' prefixes, each used by several publishers. */
const SHARED_PREFIXES = ['070989', '070992', '071486', '074470', '725274'];

/** Matches `name` or its leading words, so "DC/Vertigo" and "Marvel Knights" resolve too. */
export function findPublisher(name: string): Publisher | null {
  const words = name.split(/[\s/(),-]+/);
  const leadingKeys = words.map((_, index) => getPublisherKey(words.slice(0, index + 1).join(' ')));
  const publisher = PUBLISHERS.find((candidate) =>
    [candidate.name, ...candidate.imprints].some((alias) =>
      leadingKeys.includes(getPublisherKey(alias)),
    ),
  );
  return publisher ?? null;
}

export function findPrefixOwner(prefix: string): Publisher | null {
  return PUBLISHERS.find(({ prefixes }) => prefixes.includes(prefix)) ?? null;
}

export function isComicPrefix(prefix: string): boolean {
  return SHARED_PREFIXES.includes(prefix) || findPrefixOwner(prefix) !== null;
}
