export default function PrivacySection() {
  return null;
}
