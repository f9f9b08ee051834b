export default function AddAccountScreen() {
  return null;
}
