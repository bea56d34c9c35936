const CHUNK_BYTES = 512 * 1024;

/** Returns `readLine(maxLength)`, which resolves to the next line, or to null after the last one. */
export function createLineReader(readBytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let bufferedText = '';

  return async function readLine(maxLength) {
    let line = '';
    let newlineIndex = bufferedText.indexOf('\n');
    while (newlineIndex === -1) {
      line += bufferedText;
      if (line.length > maxLength) throw new RangeError(`A line exceeds maxLength=${maxLength}`);
      const bytes = await readBytes(CHUNK_BYTES);
      bufferedText = decoder.decode(bytes, { stream: bytes.length > 0 });
      if (bytes.length === 0) return line || null;
      newlineIndex = bufferedText.indexOf('\n');
    }
    line += bufferedText.slice(0, newlineIndex);
    bufferedText = bufferedText.slice(newlineIndex + 1);
    return line;
  };
}
