/** Only the phone can call this, because the watch's JavaScript engine has no `TextEncoder`. */
export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
