/** Matches the opening bracket of tokens such as `<|im_start|>`, `<start_of_turn>` and `[INST]`. */
const CONTROL_TOKEN_START = /<(?=[^\s\d])|\[(?=\/?[A-Za-z_]+\])/g;

/**
 * Inserts a space after the opening bracket of each chat template token in `text`. A model server
 * may tokenize such a token as a role marker even inside a message, which would open a system turn.
 */
export function escapeControlTokens(text: string): string {
  return text.replace(CONTROL_TOKEN_START, '$& ');
}
