export default function AccountHealthScreen() {
  return null;
}
