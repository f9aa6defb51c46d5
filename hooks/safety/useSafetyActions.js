export default function useSafetyActions() {
  return [];
}
