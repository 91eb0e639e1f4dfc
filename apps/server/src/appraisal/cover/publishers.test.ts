import { describe, expect, it } from 'vitest';

import { findPublisher } from './publishers';

describe('findPublisher', () => {
  it.each([
    ['Marvel Comics Group', 'Marvel'],
    ['D.C. Comics', 'DC'],
    ['DC/Vertigo', 'DC'],
    ['WildStorm', 'DC'],
    ['Vertigo (DC Comics)', 'DC'],
    ['Top Cow Productions', 'Image'],
    ['BOOM! Studios', 'Boom'],
    ['Dark Horse Comics', 'Dark Horse'],
  ])('resolves "%s" to %s', (name, expected) => {
    expect(findPublisher(name)?.name).toBe(expected);
  });

  it.each(['Archie Comics', 'Imagery Press', ''])('returns null for "%s"', (name) => {
    expect(findPublisher(name)).toBeNull();
  });
});
