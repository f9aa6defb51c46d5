export default function GameField() {
  return null;
}
