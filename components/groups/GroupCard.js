export default function GroupCard() {
  return null;
}
