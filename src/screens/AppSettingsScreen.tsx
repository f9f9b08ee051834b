export default function AppSettingsScreen() {
  return null;
}
