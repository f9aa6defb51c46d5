export default function useOpenDirectChat() {
  return {};
}
