/** Reads the value of the command-line option `--name`, which must be an integer from `minimum`. */
export function parseCount(name: string, text: string, minimum = 1) {
  if (/^\d+$/.test(text) && Number(text) >= minimum) return Number(text);
  throw new Error(`--${name} must be an integer of at least ${minimum}, but is "${text}".`);
}
