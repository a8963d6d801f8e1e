/** Returns null if `text` is malformed. The shape of `Value` is not checked. */
export function parseJson<Value>(text: string): Value | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
