/** Buffers `stream`. Cancels it and throws as soon as it exceeds `maxMegabytes`. */
export async function readLimitedBytes(
  stream: AsyncIterable<Uint8Array>,
  maxMegabytes: number,
  sourceName: string,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxMegabytes * 1024 * 1024)
      throw new Error(`${sourceName} exceeds the limit of ${maxMegabytes} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
