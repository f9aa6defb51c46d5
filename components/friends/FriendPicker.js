export default function FriendPicker() {
  return null;
}
