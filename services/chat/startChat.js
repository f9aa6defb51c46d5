export function startChat() {
  return () => {};
}
