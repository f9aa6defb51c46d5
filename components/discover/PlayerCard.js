export default function PlayerCard() {
  return null;
}
