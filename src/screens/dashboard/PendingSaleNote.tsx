export default function PendingSaleNote() {
  return null;
}
