export default function HealthHistoryScreen() {
  return null;
}
