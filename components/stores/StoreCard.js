export default function StoreCard() {
  return null;
}
