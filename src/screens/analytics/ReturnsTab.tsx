export default function ReturnsTab() {
  return null;
}
