export default function ProductAdSpendScreen() {
  return null;
}
