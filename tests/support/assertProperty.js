import fc from 'fast-check';

const SEED = 20270109;

/** Checks a fast-check property with a fixed seed, so that every run sees the same cases. */
export function assertProperty(property, parameters) {
  return fc.assert(property, { seed: SEED, ...parameters });
}
