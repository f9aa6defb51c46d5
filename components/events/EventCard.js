export default function EventCard() {
  return null;
}
