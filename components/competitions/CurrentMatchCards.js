export default function CurrentMatchCards() {
  return null;
}
