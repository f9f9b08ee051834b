export default function ReconnectBanners() {
  return null;
}
