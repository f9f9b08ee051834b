export default function PushNotice() {
  return null;
}
