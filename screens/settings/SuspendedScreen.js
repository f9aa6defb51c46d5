export default function SuspendedScreen() {
  return null;
}
