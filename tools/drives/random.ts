export interface Random {
  /** From 0 up to 1. */
  uniform(): number;
  /** Mean 0, standard deviation 1. */
  normal(): number;
}

/** The same numbers for the same seed: Lehmer's generator, and Box and Muller's transform. */
export function seededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(Math.imul(seed + 1, 0x9e3779b1)) % (modulus - 1)) + 1;
  const uniform = (): number => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
  return {
    uniform,
    normal: () =>
      Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform()),
  };
}
